// Package database opens the PostgreSQL connection pool and migrates its schema.
package database

import (
	"fmt"

	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// Open connects to the database at url. connectionCount is both the open and the idle
// limit, so that a burst of requests does not open and close connections.
func Open(url string, connectionCount int) (*gorm.DB, error) {
	dialector := postgres.New(postgres.Config{DSN: url, OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(registerParameterEncodings)}})
	db, err := gorm.Open(dialector, &gorm.Config{
		SkipDefaultTransaction: true,
		// GORM logs the parameters of a failed or slow query, which are personal data. Callers log the errors.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	return db, nil
}
