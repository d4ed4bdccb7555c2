package main

import (
	"fmt"
	"io"
	"net"
	"os"
	"os/exec"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/config"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 20 * time.Millisecond
	// runMainVariable makes the test executable run the server, which saves a build and keeps the race detector.
	runMainVariable = "DAYLIFT_TEST_RUN_MAIN"
)

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

// serverProcess is the server as a child process. It keeps its address across restarts.
type serverProcess struct {
	*apitest.Server
	executable string
	settings   config.Config
	smtp       *apitest.SMTPServer
	// output receives the log.
	output  io.Writer
	command *exec.Cmd
}

func newServerProcess(t testing.TB, executable string, settings config.Config, output io.Writer) *serverProcess {
	settings.HTTPAddress = "127.0.0.1:" + findFreePort(t)
	return &serverProcess{
		Server:     &apitest.Server{T: t, URL: "http://" + settings.HTTPAddress},
		executable: executable, settings: settings, smtp: apitest.StartSMTPServer(t), output: output,
	}
}

// startTestProcess starts a server process, and prints its warnings and errors when the test fails.
func startTestProcess(t *testing.T, settings config.Config) (*serverProcess, *apitest.LogBuffer) {
	executable, err := os.Executable()
	require.NoError(t, err)
	log := &apitest.LogBuffer{}
	t.Cleanup(func() {
		assert.NotContains(t, log.String(), "DATA RACE")
		for line := range strings.Lines(log.String()) {
			if t.Failed() && !strings.Contains(line, `"level":"INFO"`) {
				t.Log(line)
			}
		}
	})
	process := newServerProcess(t, executable, settings, log)
	process.start()
	return process, log
}

// start returns once the process accepts connections. The end of the test kills it.
func (p *serverProcess) start() {
	command := exec.CommandContext(p.T.Context(), p.executable)
	command.Stdout, command.Stderr = p.output, p.output
	command.Env = []string{
		runMainVariable + "=true", "HTTP_ADDRESS=" + p.settings.HTTPAddress, "JWT_SECRET=" + p.settings.JWTSecret,
		"DATABASE_URL=" + p.settings.DatabaseURL, fmt.Sprint("DATABASE_POOL_SIZE=", p.settings.DatabasePoolSize),
		"PHOTO_DIRECTORY=" + p.settings.PhotoDirectory,
		"SMTP_HOST=" + p.smtp.Settings.Host, fmt.Sprint("SMTP_PORT=", p.smtp.Settings.Port), "SMTP_FROM=" + p.smtp.Settings.From, "SMTP_TLS=none",
	}
	require.NoError(p.T, command.Start())
	p.command = command
	p.T.Cleanup(func() { _ = command.Wait() })
	waitUntil(p.T, "the server listens", p.isListening)
}

func (p *serverProcess) kill() {
	require.NoError(p.T, p.command.Process.Kill())
	require.ErrorContains(p.T, p.command.Wait(), "killed")
}

func (p *serverProcess) isListening() bool {
	connection, err := new(net.Dialer).DialContext(p.T.Context(), "tcp", p.settings.HTTPAddress)
	return err == nil && connection.Close() == nil
}

func findFreePort(t testing.TB) string {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

func waitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval, "timeout before %s", description)
}
