package main

import (
	"cmp"
	"database/sql"
	"net/url"
	"os"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"daylift/server/internal/apitest"
	"daylift/server/internal/database"
	"daylift/server/internal/domain"
)

const (
	seededOrganisationCount = 100
	seedConnectionCount     = 4
)

// seededTrip is an open trip with the ids and tokens that its users send.
type seededTrip struct {
	OrgID, ID, DriverID, CoordinatorID uuid.UUID
	// FamilyID follows the passenger of the first stop.
	FamilyID uuid.UUID
	Date     domain.Date
	// Stops ends with the centre. QRTokens[index] is the card of the passenger of Stops[index].
	Stops    domain.List[domain.Stop]
	QRTokens domain.List[string] `gorm:"column:qr_tokens"`

	DriverToken, CoordinatorToken, FamilyToken string `gorm:"-"`
}

// getSuperuserURL returns databaseURL with the role of POSTGRES_URL.
func getSuperuserURL(b *testing.B, databaseURL string) string {
	address, err := url.Parse(databaseURL)
	require.NoError(b, err)
	superuserAddress, err := url.Parse(cmp.Or(os.Getenv("POSTGRES_URL"), apitest.DefaultPostgresURL))
	require.NoError(b, err)
	address.User = superuserAddress.User
	return address.String()
}

func openSeedDatabase(b *testing.B, databaseURL string) *gorm.DB {
	db, err := database.Open(databaseURL, seedConnectionCount)
	require.NoError(b, err)
	pool, err := db.DB()
	require.NoError(b, err)
	b.Cleanup(func() { require.NoError(b, pool.Close()) })
	return db
}

func readScript(b *testing.B, name string) string {
	content, err := os.ReadFile("testdata/" + name)
	require.NoError(b, err)
	return string(content)
}

// seedOpenTrips returns 5,000 trips. The first seededOrganisationCount are on "Route 1", one in each organisation.
func seedOpenTrips(b *testing.B, db *gorm.DB, jwtSecret string) (trips []seededTrip) {
	require.NoError(b, db.Transaction(func(tx *gorm.DB) error { return tx.Exec(readScript(b, "seed/open_trips.sql")).Error }))
	require.NoError(b, db.Exec("ANALYZE").Error)
	require.NoError(b, db.Raw(readScript(b, "seed/list_trips.sql")).Scan(&trips).Error)
	for index := range trips {
		trip := &trips[index]
		signToken := func(userID uuid.UUID) string {
			claims := jwt.MapClaims{"sub": userID, "orgId": trip.OrgID, "sessionId": userID}
			token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(jwtSecret))
			require.NoError(b, err)
			return token
		}
		trip.DriverToken, trip.CoordinatorToken, trip.FamilyToken = signToken(trip.DriverID), signToken(trip.CoordinatorID), signToken(trip.FamilyID)
	}
	return trips
}

// seedHistory gives the organisation of each of trips one completed trip a weekday, from firstDaysAgo to lastDaysAgo.
func seedHistory(b *testing.B, db *gorm.DB, trips []seededTrip, firstDaysAgo, lastDaysAgo int) {
	script := readScript(b, "seed/history.sql")
	var writers errgroup.Group
	for _, trip := range trips {
		writers.Go(func() error {
			return db.Transaction(func(tx *gorm.DB) error {
				if err := tx.Exec("SET LOCAL session_replication_role = replica").Error; err != nil {
					return err
				}
				return tx.Exec(script, sql.Named("orgID", trip.OrgID), sql.Named("firstDaysAgo", firstDaysAgo), sql.Named("lastDaysAgo", lastDaysAgo)).Error
			})
		})
	}
	require.NoError(b, writers.Wait())
	finishSeeding(b, db)
}

// finishSeeding does the work that autovacuum and the checkpointer would otherwise do during a measurement.
func finishSeeding(b *testing.B, db *gorm.DB) {
	require.NoError(b, db.Exec("VACUUM ANALYZE").Error)
	require.NoError(b, db.Exec("CHECKPOINT").Error)
}
