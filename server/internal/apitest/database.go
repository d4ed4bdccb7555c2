package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/database"
)

// DefaultPostgresURL applies when POSTGRES_URL is not set.
const DefaultPostgresURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"

// CreateDatabase returns the URL of a migrated, empty database that is dropped when the test passes.
// POSTGRES_URL names the server, with a role that may create databases and roles.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	address, err := url.Parse(cmp.Or(os.Getenv("POSTGRES_URL"), DefaultPostgresURL))
	require.NoError(t, err)
	password, _ := address.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      address.Hostname(),
		Port:                      cmp.Or(address.Port(), "5432"),
		User:                      address.User.Username(),
		Password:                  password,
		Database:                  strings.TrimPrefix(address.Path, "/"),
		Options:                   address.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(database.Migrations, "*.sql", "migrations")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
