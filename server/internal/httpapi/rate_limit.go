package httpapi

import (
	"maps"
	"net/netip"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/time/rate"

	"daylift/server/internal/domain"
)

const (
	// signInBurst lets every driver and relative of a centre sign in at once from behind one NAT.
	signInBurst         = 1000
	signInRatePerSecond = 1
	// ipv6SubscriberBits is the prefix that one subscriber controls entirely.
	ipv6SubscriberBits   = 64
	limiterSweepInterval = time.Minute
)

// limiterSet holds a token bucket for each key that has been used recently.
type limiterSet struct {
	mutex    sync.Mutex
	limiters map[string]*rate.Limiter
	sweptAt  time.Time
}

// limitSignInRate limits each public /auth operation for each client IP address, within this instance.
func limitSignInRate(clock func() time.Time) gin.HandlerFunc {
	set := &limiterSet{limiters: map[string]*rate.Limiter{}}
	return func(c *gin.Context) {
		path := c.FullPath()
		if path != "/auth/request" && path != "/auth/verify" {
			return
		}
		if !set.takeToken(path+" "+getClientNetwork(c.ClientIP()), clock()) {
			c.Header("Retry-After", "1")
			writeError(c, domain.Errorf(domain.CodeRateLimited, "the client IP address exceeded %d sign-in requests", signInBurst).WithLimit(signInBurst))
		}
	}
}

func (s *limiterSet) takeToken(key string, now time.Time) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if now.Sub(s.sweptAt) >= limiterSweepInterval {
		// A full bucket behaves as a new one does.
		maps.DeleteFunc(s.limiters, func(_ string, limiter *rate.Limiter) bool { return limiter.TokensAt(now) >= signInBurst })
		s.sweptAt = now
	}
	if s.limiters[key] == nil {
		s.limiters[key] = rate.NewLimiter(signInRatePerSecond, signInBurst)
	}
	return s.limiters[key].AllowN(now, 1)
}

func getClientNetwork(clientIP string) string {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return clientIP
}
