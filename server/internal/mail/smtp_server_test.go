package mail_test

import (
	"net"
	"net/textproto"
	"testing"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/config"
)

// startSMTPServer accepts one connection on loopback, without TLS. The channel
// gives the message, or is closed without one when the client disconnects.
func startSMTPServer(t *testing.T) (config.SMTP, <-chan []byte) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	messages := make(chan []byte, 1)
	go func() {
		defer close(messages)
		if connection, err := listener.Accept(); err == nil {
			serveSMTP(textproto.NewConn(connection), messages)
			_ = connection.Close()
		}
	}()
	port := uint16(listener.Addr().(*net.TCPAddr).Port)
	return config.SMTP{Host: "127.0.0.1", Port: port, From: "Daylift <daylift@example.com>", TLS: "none"}, messages
}

func serveSMTP(connection *textproto.Conn, messages chan<- []byte) {
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		command, err := connection.ReadLine()
		switch {
		case err != nil:
			return
		case command == "QUIT":
			reply = "221 closing"
		case command == "DATA" && connection.PrintfLine("354 send the message") == nil:
			message, _ := connection.ReadDotBytes()
			messages <- message
			fallthrough
		default:
			reply = "250 ok"
		}
	}
}
