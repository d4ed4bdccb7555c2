package photo

import (
	"bytes"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"

	"daylift/server/internal/domain"
)

const jpegQuality = 85

var maxSideBySize = map[domain.PhotoSize]int{domain.PhotoFull: 1024, domain.PhotoThumbnail: 192}

// Store keeps photos as <organisation>/<passenger>/<version>/<size>.jpg.
//
// A version never changes, and the database names it only after its files are
// on disk, so a reader sees either the whole old photo or the whole new one.
type Store struct {
	directory string
}

// NewStore returns a Store in directory, which it creates if needed.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("PHOTO_DIRECTORY: %w", err)
	}
	return &Store{directory: directory}, nil
}

// SavePhoto stores the image in content at every size, upright and without metadata, and returns its version.
func (s *Store) SavePhoto(orgID, passengerID uuid.UUID, content []byte) (string, error) {
	decoded, err := Decode(content, maxSideBySize[domain.PhotoFull])
	if err != nil {
		return "", err
	}
	version := rand.Text()
	directory := s.getVersionDirectory(orgID, passengerID, version)
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return "", err
	}
	for size, maxSide := range maxSideBySize {
		var encoded bytes.Buffer
		err := imaging.Encode(&encoded, imaging.Fit(decoded, maxSide, maxSide, imaging.CatmullRom), imaging.JPEG, imaging.JPEGQuality(jpegQuality))
		if err == nil {
			err = writeAndSync(filepath.Join(directory, string(size)+".jpg"), encoded.Bytes())
		}
		if err != nil {
			return "", errors.Join(err, os.RemoveAll(directory))
		}
	}
	return version, nil
}

// ReadPhoto returns the passenger's photo as JPEG, or a not_found error.
func (s *Store) ReadPhoto(passenger domain.Passenger, size domain.PhotoSize) ([]byte, error) {
	notFound := domain.Errorf(domain.CodeNotFound, "passenger %s has no photo", passenger.ID)
	if passenger.PhotoVersion == nil {
		return nil, notFound
	}
	directory := s.getVersionDirectory(passenger.OrgID, passenger.ID, *passenger.PhotoVersion)
	content, err := os.ReadFile(filepath.Join(directory, string(size)+".jpg"))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, notFound
	}
	return content, err
}

// DeletePhoto removes one version of a passenger's photo.
func (s *Store) DeletePhoto(orgID, passengerID uuid.UUID, version string) error {
	return os.RemoveAll(s.getVersionDirectory(orgID, passengerID, version))
}

// DeletePassengerPhotos removes every version of a passenger's photo.
func (s *Store) DeletePassengerPhotos(orgID, passengerID uuid.UUID) error {
	return os.RemoveAll(filepath.Join(s.directory, orgID.String(), passengerID.String()))
}

// DeleteOrganisationPhotos removes the photos of all of an organisation's passengers.
func (s *Store) DeleteOrganisationPhotos(orgID uuid.UUID) error {
	return os.RemoveAll(filepath.Join(s.directory, orgID.String()))
}

func (s *Store) getVersionDirectory(orgID, passengerID uuid.UUID, version string) string {
	return filepath.Join(s.directory, orgID.String(), passengerID.String(), version)
}

func writeAndSync(path string, content []byte) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}
