package importer_test

import (
	"archive/zip"
	"bytes"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"daylift/server/internal/domain"
	"daylift/server/internal/importer"
)

const cleanFile = "Name,Latitude,Longitude,Phone\nJosé Núñez,42.3712345,-71.1012345,05550100\n"

func planImport(t testing.TB, content string, stored ...domain.Passenger) importer.Report {
	t.Helper()
	file, err := importer.ParsePassengers([]byte(content))
	require.NoError(t, err)
	report, err := file.PlanImport(uuid.Nil, stored)
	require.NoError(t, err)
	return report
}

// importPassengers returns the passengers of a faultless file without their random fields.
func importPassengers(t *testing.T, content string) (passengers []domain.Passenger) {
	t.Helper()
	for _, row := range planImport(t, content).Rows {
		require.Empty(t, row.Problems)
		row.Passenger.ID, row.Passenger.QRToken = uuid.Nil, nil
		passengers = append(passengers, row.Passenger)
	}
	return passengers
}

func buildWorkbook(t testing.TB) string {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetCellValue("Sheet1", "A1", "Cover page"))
	_, err := workbook.NewSheet("List")
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("List", "B2", &[]any{"Name", "Latitude", "Longitude", "Phone"}))
	require.NoError(t, workbook.SetSheetRow("List", "B4", &[]any{"José Núñez", 42.3712345, -71.1012345, 5550100}))
	for cell, format := range map[string]string{"C4": "0.00", "E4": "00000000"} {
		style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &format})
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellStyle("List", cell, cell, style))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestSavedVariantsGiveSameResultAsCleanFile(t *testing.T) {
	windows1252, err := charmap.Windows1252.NewEncoder().String(cleanFile)
	require.NoError(t, err)
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(cleanFile, ",", "\t"))
	require.NoError(t, err)

	for name, content := range map[string]string{
		"Windows-1252":               windows1252,
		"UTF-16 with tabs":           utf16,
		"byte order mark":            "\uFEFF" + cleanFile,
		"carriage returns":           strings.ReplaceAll(cleanFile, "\n", "\r"),
		"semicolons, decimal commas": strings.NewReplacer(",", ";", ".", ",").Replace(cleanFile),
		"title and empty rows":       "The \"Oak\" list, 2027\n\n,,,\n" + cleanFile + ",,,\n",
		"repeated header":            cleanFile + "Name,Latitude,Longitude,Phone\n",
		"Spanish in another order":   "TELÉFONO,Apellidos,longitud,Latitud,Nombre\n05550100,Núñez,-71.1012345,42.3712345,José\n",
		"first and last name":        "last_name,FirstName,Lat,Lng,Tel.\nNúñez, José ,42.3712345° N,71.1012345 W,'05550100\n",
		"XLSX with number formats":   buildWorkbook(t),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, importPassengers(t, cleanFile), importPassengers(t, content))
		})
	}
}

func TestFirstAccentOnRow500IsDecoded(t *testing.T) {
	report := planImport(t, "Name\n"+strings.Repeat("Alma Ruiz\n", 498)+"José\n")

	assert.Equal(t, "José", report.Rows[498].Name)
}

func TestWorkbookOverUnzippedLimitIsRefused(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: 65 << 20})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = importer.ParsePassengers(content.Bytes())

	assert.ErrorContains(t, err, "unzip size exceeds")
}

func TestCommaInSingleColumnIsText(t *testing.T) {
	assert.Equal(t, "Ruiz, Alma", importPassengers(t, "Name\nRuiz, Alma\n")[0].Name)
}

func TestAddressColumnsAreJoined(t *testing.T) {
	passengers := importPassengers(t, "Name,Address,City,State,ZIP\nAlma,12 Main St,Linden,MA,02101\n")

	assert.Equal(t, "12 Main St, Linden, MA 02101", passengers[0].HomeAddress)
}

func TestSpecificHeadingOutranksGeneralOne(t *testing.T) {
	assert.Equal(t, []string{"Phone"}, planImport(t, "Name,Phone,Contact phone\nAlma,1,2\n").IgnoredHeadings)
}

func TestRowNumbersAreThoseOfSpreadsheet(t *testing.T) {
	assert.Equal(t, 5, planImport(t, "Title\nName,Notes\nAlma,\"two\nlines\"\n\nBen,\n").Rows[1].RowNumber)
	assert.Equal(t, 4, planImport(t, buildWorkbook(t)).Rows[0].RowNumber)
}

func TestUnusableFileNamesCause(t *testing.T) {
	for name, test := range map[string]struct {
		content  string
		expected domain.ErrorCode
	}{
		"empty":          {"\n", domain.CodeEmptyFile},
		"header only":    {"Name,Notes\n", domain.CodeEmptyFile},
		"no name column": {"Address,Notes\n12 Main St,\n", domain.CodeMissingColumns},
		"unclosed quote": {"Name,Notes\nAlma,\"Diabetic\nBen,\n", domain.CodeUnreadableFile},
		"NUL":            {"Name,Notes\nAlma Ruiz,Diabetic\x00\n", domain.CodeUnreadableFile},
		"long line":      {"Name\n" + strings.Repeat(",", 70_000), domain.CodeUnreadableFile},
		"legacy XLS":     {"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", domain.CodeUnreadableFile},
		"truncated XLSX": {buildWorkbook(t)[:2000], domain.CodeUnreadableFile},
		"5,001 rows":     {"Name\n" + strings.Repeat("Alma\n", 5001), domain.CodeTooManyRows},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := importer.ParsePassengers([]byte(test.content))

			var actual *domain.Error
			require.ErrorAs(t, err, &actual)
			assert.Equal(t, test.expected, actual.Code)
		})
	}
}
