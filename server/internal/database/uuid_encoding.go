package database

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerUUIDEncoding makes connection send a uuid.UUID as its 16 bytes. By default pgx takes
// the text from driver.Valuer, fails to encode it, formats that error and parses the text again.
func registerUUIDEncoding(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.TryWrapEncodePlanFuncs = slices.Insert(types.TryWrapEncodePlanFuncs, 0, tryWrapUUID)
	return nil
}

func tryWrapUUID(value any) (pgtype.WrappedEncodePlanNextSetter, any, bool) {
	if wrapped, isUUID := toPostgresUUID(value); isUUID {
		return &uuidEncodePlan{}, wrapped, true
	}
	return nil, nil, false
}

func toPostgresUUID(value any) (converted pgtype.UUID, isUUID bool) {
	switch id := value.(type) {
	case uuid.UUID:
		return pgtype.UUID{Bytes: id, Valid: true}, true
	case *uuid.UUID:
		if id == nil {
			return pgtype.UUID{}, true
		}
		return pgtype.UUID{Bytes: *id, Valid: true}, true
	default:
		return pgtype.UUID{}, false
	}
}

type uuidEncodePlan struct {
	next pgtype.EncodePlan
}

func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) {
	p.next = next
}

func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	converted, _ := toPostgresUUID(value)
	return p.next.Encode(converted, buffer)
}
