package importer_test

import (
	"fmt"
	"testing"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/domain"
	"daylift/server/internal/importer"
)

func requireStorableText(t *testing.T, text string) {
	require.True(t, utf8.ValidString(text), "%q", text)
	require.NotContains(t, text, "\x00")
}

func FuzzParsePassengers(f *testing.F) {
	f.Add([]byte(cleanFile))
	f.Add([]byte("Nombre;Apellidos;Días;Asistencia;Contacto;Correo;Notas\r\nAlma;Ruiz;lun-vie;andador;Eva;eva@example.com;\"a\nb\"\r\n"))
	f.Add([]byte(buildWorkbook(f)))
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := importer.ParsePassengers(content)
		if err != nil {
			require.ErrorAs(t, err, new(*domain.Error))
			return
		}
		report, err := file.PlanImport(uuid.Nil, nil)
		require.NoError(t, err)
		for _, passenger := range report.ListPassengersToStore() {
			require.NotEmpty(t, passenger.Name)
			requireStorableText(t, fmt.Sprint(passenger.Name, passenger.Reference, passenger.HomeAddress, passenger.Notes, passenger.Contacts))
		}
	})
}

func FuzzParseAddresses(f *testing.F) {
	f.Add([]byte("LON,LAT,NUMBER,STREET,CITY\n-71.1,42.3,12,Main St,Linden\n"))
	f.Add([]byte("Calle;Latitud;Longitud\nMayor 3;40,4° N;3,7 W\n"))
	f.Fuzz(func(t *testing.T, content []byte) {
		places, _, err := importer.ParseAddresses(content)
		if err != nil {
			require.ErrorAs(t, err, new(*domain.Error))
			return
		}
		for _, place := range places {
			require.InDelta(t, 0, place.Lat, 90)
			require.InDelta(t, 0, place.Lng, 180)
			requireStorableText(t, place.Address)
		}
	})
}
