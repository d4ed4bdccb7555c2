package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// outageErrorClasses are the SQLSTATE classes connection exception, insufficient resources and operator intervention.
var outageErrorClasses = []string{"08", "53", "57"}

// IsOutage reports whether err means that PostgreSQL is unreachable, restarting or out of resources.
func IsOutage(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	return isConnectError || isNetworkError ||
		isPgError && slices.Contains(outageErrorClasses, pgError.Code[:2]) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}
