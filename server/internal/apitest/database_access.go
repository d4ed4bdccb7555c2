package apitest

import (
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daylift/server/internal/database"
)

// OpenDatabase connects to the server's database, for state that the API cannot set or show.
func (s *Server) OpenDatabase() *gorm.DB {
	db, err := database.Open(s.Options.Config.DatabaseURL, 1)
	require.NoError(s.T, err)
	pool, err := db.DB()
	require.NoError(s.T, err)
	s.T.Cleanup(func() { require.NoError(s.T, pool.Close()) })
	return db
}
