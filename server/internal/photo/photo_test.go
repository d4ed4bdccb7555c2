package photo_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/domain"
	"daylift/server/internal/photo"
)

// exifSegment is a JPEG APP1 segment with orientation 6 (rotate clockwise) and a GPS latitude reference.
const exifSegment = "\xFF\xE1\x00\x40Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08" +
	"\x00\x02" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + "\x00\x00\x00\x00" +
	"\x00\x01" + "\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00" + "\x00\x00\x00\x00"

func encodeImage(t *testing.T, picture image.Image, format imaging.Format) []byte {
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, picture, format))
	return content.Bytes()
}

func requireErrorCode(t *testing.T, expected domain.ErrorCode, err error) {
	var actual *domain.Error
	require.ErrorAs(t, err, &actual)
	require.Equal(t, expected, actual.Code)
}

func TestPhotoIsStoredUprightWithoutMetadata(t *testing.T) {
	whiteLeftHalf := imaging.Paste(imaging.New(400, 300, color.Black), imaging.New(200, 300, color.White), image.Point{})
	content := slices.Insert(encodeImage(t, whiteLeftHalf, imaging.JPEG), 2, []byte(exifSegment)...)
	store, err := photo.NewStore(t.TempDir())
	require.NoError(t, err)
	passenger := domain.NewPassenger(uuid.New(), uuid.New())

	version, err := store.SavePhoto(passenger.OrgID, passenger.ID, content)

	require.NoError(t, err)
	passenger.PhotoVersion = &version
	stored, err := store.ReadPhoto(passenger, domain.PhotoFull)
	require.NoError(t, err)
	assert.NotContains(t, string(stored), "Exif")
	actual, err := jpeg.Decode(bytes.NewReader(stored))
	require.NoError(t, err)
	assert.Equal(t, image.Rect(0, 0, 300, 400), actual.Bounds())
	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(actual.At(290, 10)))
}

func TestDecodeScalesDownToMaxSide(t *testing.T) {
	actual, err := photo.Decode(encodeImage(t, imaging.New(400, 200, color.Black), imaging.PNG), 100)

	require.NoError(t, err)
	assert.Equal(t, image.Rect(0, 0, 100, 50), actual.Rect)
}

func TestDecodeMakesTransparentPixelsWhite(t *testing.T) {
	actual, err := photo.Decode(encodeImage(t, imaging.New(4, 4, color.Transparent), imaging.PNG), 100)

	require.NoError(t, err)
	assert.Equal(t, color.NRGBA{R: 255, G: 255, B: 255, A: 255}, actual.NRGBAAt(0, 0))
}

func TestDecodeRefusesTooManyPixelsFromHeaderAlone(t *testing.T) {
	header := encodeImage(t, imaging.New(1, 1, color.Black), imaging.PNG)[:33]
	binary.BigEndian.PutUint32(header[16:], 10_000)
	binary.BigEndian.PutUint32(header[20:], 5_001)
	binary.BigEndian.PutUint32(header[29:], crc32.ChecksumIEEE(header[12:29]))

	_, err := photo.Decode(header, 100)

	requireErrorCode(t, domain.CodeImageTooLarge, err)
}

func TestDecodeRefusesUnusableFiles(t *testing.T) {
	picture := imaging.New(64, 64, color.Black)
	complete := encodeImage(t, picture, imaging.PNG)

	for name, content := range map[string][]byte{"empty": {}, "truncated": complete[:len(complete)/2], "TIFF": encodeImage(t, picture, imaging.TIFF)} {
		t.Run(name, func(t *testing.T) {
			_, err := photo.Decode(content, 100)
			requireErrorCode(t, domain.CodeInvalidImage, err)
		})
	}
}
