package main

import (
	"image"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/face/facetest"
	"daylift/server/internal/openapi"
)

func (f *fleet) buildPhotoPath() string {
	return "/passengers/" + f.trips[0].Passengers[0].ID.String() + "/photo"
}

func (f *fleet) uploadPhoto(side int) apitest.Response {
	photo := facetest.EncodeJPEG(f.t, image.NewGray(image.Rect(0, 0, side, side)))
	return f.coordinator.UploadFile(http.MethodPut, f.buildPhotoPath(), "photo", photo, nil)
}

func TestNoticeOfSMTPOutageIsMailedAfterIt(t *testing.T) {
	t.Parallel()
	f := startFleet(t, 1, 1)
	trip := f.trips[0]
	f.process.smtp.Stop()
	f.requireAccepted(trip.buildStart(), trip.buildScan("pickup", 0))
	waitUntil(t, "a delivery fails", func() bool { return strings.Contains(f.log.String(), "mail delivery failed") })

	f.process.smtp.Start()

	waitUntil(t, "the mail arrives", func() bool {
		return strings.Contains(strings.Join(f.process.smtp.ListMessages(trip.family.User.Email), ""), "Subject: Margaret Ellis was picked up")
	})
}

func TestSignInGives503OnlyDuringSMTPOutage(t *testing.T) {
	t.Parallel()
	f := startFleet(t, 0, 0)
	body := apitest.JSON{"email": f.coordinator.User.Email}

	f.process.smtp.Stop()
	f.coordinator.Post("/auth/request", body).RequireError(http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable)

	f.process.smtp.Start()
	f.coordinator.Post("/auth/request", body).RequireSuccess()
	assert.Len(t, f.process.smtp.ListMessages(f.coordinator.User.Email), 1)
}

func TestUnwritablePhotoDirectoryRefusesOnlyPhotosAndKeepsTheFormerOne(t *testing.T) {
	t.Parallel()
	f := startFleet(t, 1, 1)
	f.uploadPhoto(8).RequireSuccess()
	expected := f.coordinator.Get(f.buildPhotoPath()).RequireSuccess().Body
	// Permissions do not stop root, so a file takes the directory's path.
	directory, movedDirectory := f.settings.PhotoDirectory, t.TempDir()+"/photos"
	require.NoError(t, os.Rename(directory, movedDirectory))
	require.NoError(t, os.WriteFile(directory, nil, 0o400))

	f.uploadPhoto(16).RequireError(http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable)
	f.requireAccepted(f.trips[0].buildQueue()...)

	require.NoError(t, os.Remove(directory))
	require.NoError(t, os.Rename(movedDirectory, directory))
	assert.Equal(t, expected, f.coordinator.Get(f.buildPhotoPath()).RequireSuccess().Body)
	f.uploadPhoto(16).RequireSuccess()
}
