package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func runTar(t *testing.T, arguments ...string) {
	output, err := exec.CommandContext(t.Context(), "tar", arguments...).CombinedOutput()
	require.NoError(t, err, "%s", output)
}

// The commands are those of docs/deployment.md.
func TestTripContinuesOnRestoredBackup(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	f := startFleet(t, 1, 2, useCluster(cluster))
	f.uploadPhoto(8).RequireSuccess()
	expectedPhoto := f.coordinator.Get(f.buildPhotoPath()).RequireSuccess().Body
	queue := f.trips[0].buildQueue()
	f.requireAccepted(queue[:3]...)
	archivePath, restoredPhotoDirectory := t.TempDir()+"/photos.tar", t.TempDir()

	cluster.runTool("pg_dump", "--format=custom", "--file=daylift.dump", f.settings.DatabaseURL)
	runTar(t, "--create", "--file="+archivePath, "--directory="+f.settings.PhotoDirectory, ".")
	f.process.kill()
	cluster.runTool("createdb", "restored")
	cluster.runTool("pg_restore", "--no-owner", "--single-transaction", "--dbname="+cluster.buildURL("restored"), "daylift.dump")
	runTar(t, "--extract", "--file="+archivePath, "--directory="+restoredPhotoDirectory)
	f.process.settings.DatabaseURL, f.process.settings.PhotoDirectory = cluster.buildURL("restored"), restoredPhotoDirectory
	f.process.start()

	f.requireAccepted(queue[3:]...)
	f.assertTripsRanOnce()
	assert.Equal(t, expectedPhoto, f.coordinator.Get(f.buildPhotoPath()).RequireSuccess().Body)
}
