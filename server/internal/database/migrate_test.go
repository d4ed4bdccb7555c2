package database_test

import (
	"database/sql"
	"io/fs"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"daylift/server/internal/apitest"
	"daylift/server/internal/database"
)

// openEmptyDatabase returns a database without tables, and a provider that can migrate it in steps.
func openEmptyDatabase(t *testing.T) (*sql.DB, *goose.Provider) {
	pool, err := sql.Open("pgx", apitest.CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	_, err = pool.ExecContext(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	files, err := fs.Sub(database.Migrations, "migrations")
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, files)
	require.NoError(t, err)
	return pool, provider
}

func requireNoPendingMigration(t *testing.T, provider *goose.Provider) {
	hasPending, err := provider.HasPending(t.Context())
	require.NoError(t, err)
	require.False(t, hasPending)
}

func TestInstancesThatStartTogetherAllMigrate(t *testing.T) {
	t.Parallel()
	pool, provider := openEmptyDatabase(t)

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return database.Migrate(t.Context(), pool) })
	}

	require.NoError(t, instances.Wait())
	requireNoPendingMigration(t, provider)
}

func TestUpgradeFromTheFirstVersionKeepsRows(t *testing.T) {
	t.Parallel()
	pool, provider := openEmptyDatabase(t)
	_, err := provider.UpByOne(t.Context())
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), "INSERT INTO organisations (id, name, timezone, created_at) VALUES (gen_random_uuid(), 'Oak', 'UTC', now())")
	require.NoError(t, err)

	require.NoError(t, database.Migrate(t.Context(), pool))

	requireNoPendingMigration(t, provider)
	var actual string
	require.NoError(t, pool.QueryRowContext(t.Context(), "SELECT name FROM organisations").Scan(&actual))
	assert.Equal(t, "Oak", actual)
}
