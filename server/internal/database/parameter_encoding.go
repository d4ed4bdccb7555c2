package database

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerParameterEncodings avoids pgx's slowest path. Given a driver.Valuer that returns text for a
// binary type, pgx fails to encode the text, formats that error, parses the text and encodes the result.
func registerParameterEncodings(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	// A uuid.UUID is sent as its 16 bytes.
	types.TryWrapEncodePlanFuncs = slices.Insert(types.TryWrapEncodePlanFuncs, 0, tryWrapUUID)
	// Dates and arrays of ids are sent as the text that they return.
	for _, oid := range []uint32{pgtype.DateOID, pgtype.UUIDArrayOID} {
		builtIn, _ := types.TypeForOID(oid)
		types.RegisterType(&pgtype.Type{Name: builtIn.Name, OID: oid, Codec: &pgtype.TextFormatOnlyCodec{Codec: builtIn.Codec}})
	}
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
