package domain

import (
	"sync"
	"time"
	_ "time/tzdata" // Hosts without a zone database, such as minimal containers, need the embedded copy.
)

// locationsByName caches time.LoadLocation, which reads and parses a file on every call.
var locationsByName sync.Map

// LoadLocation returns the time zone with the IANA name timezone.
func LoadLocation(timezone string) (*time.Location, error) {
	if location, isCached := locationsByName.Load(timezone); isCached {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(timezone)
	if err != nil || timezone == "" || timezone == "Local" {
		return nil, Errorf(CodeInvalidTimezone, "timezone %q is not an IANA time zone name", timezone).WithField("timezone")
	}
	locationsByName.Store(timezone, location)
	return location, nil
}
