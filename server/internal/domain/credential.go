package domain

import (
	"crypto/rand"
	"encoding/hex"
	"strings"
	"time"
)

// An NFC UID has 4, 7 or 10 bytes (ISO 14443) or 8 (ISO 15693, FeliCa).
const (
	minNFCUIDBytes = 4
	maxNFCUIDBytes = 10
)

var nfcSeparatorRemover = strings.NewReplacer(":", "", "-", "", " ", "")

// GenerateQRToken returns at least 128 random bits in base 32, which a QR code stores compactly.
func GenerateQRToken() string {
	return rand.Text()
}

// NormalizeNFCUID returns nfcUID as upper-case hexadecimal without separators.
func NormalizeNFCUID(nfcUID string) (string, error) {
	normalized := strings.ToUpper(nfcSeparatorRemover.Replace(nfcUID))
	decoded, err := hex.DecodeString(normalized)
	if err != nil || len(decoded) < minNFCUIDBytes || len(decoded) > maxNFCUIDBytes {
		return "", Errorf(CodeInvalidRequest, "nfcUid must be %d to %d bytes in hexadecimal", minNFCUIDBytes, maxNFCUIDBytes).WithField("nfcUid")
	}
	return normalized, nil
}

// SetQRToken records the time of the change, which decides whether an offline scan of the former card is accepted.
func (p *Passenger) SetQRToken(token *string, now time.Time) {
	p.QRToken, p.QRTokenChangedAt = token, &now
}

// SetNFCUID records the time of the change, unless nfcUID is the current value.
func (p *Passenger) SetNFCUID(nfcUID *string, now time.Time) {
	isUnchanged := p.NFCUID == nfcUID || (p.NFCUID != nil && nfcUID != nil && *p.NFCUID == *nfcUID)
	if !isUnchanged {
		p.NFCUID, p.NFCUIDChangedAt = nfcUID, &now
	}
}
