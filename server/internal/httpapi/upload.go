package httpapi

import (
	"errors"
	"io"
	"mime/multipart"

	"daylift/server/internal/domain"
)

const (
	maxImageBytes      = 15 << 20
	maxUploadParts     = 8
	maxUploadTextBytes = 4 << 10
)

// upload is a multipart form with one file.
type upload struct {
	File []byte
	// Fields holds the other parts as text. The OpenAPI validator has not checked them.
	Fields map[string]string
}

// readImageUpload is readUpload with the size limit and error code of an image.
func readImageUpload(form *multipart.Reader, fileField string) (upload, error) {
	result, err := readUpload(form, fileField, maxImageBytes)
	if refusal, isRefusal := errors.AsType[*domain.Error](err); isRefusal && refusal.Limit == maxImageBytes {
		refusal.Code = domain.CodeImageTooLarge
	}
	return result, err
}

// readUpload reads form into memory, and stops as soon as the part fileField exceeds maxFileBytes.
func readUpload(form *multipart.Reader, fileField string, maxFileBytes int) (upload, error) {
	result := upload{Fields: map[string]string{}}
	for range maxUploadParts + 1 {
		part, err := form.NextPart()
		switch {
		case errors.Is(err, io.EOF) && result.File != nil:
			return result, nil
		case err != nil:
			return upload{}, domain.Errorf(domain.CodeInvalidRequest, "the body must be a complete multipart form with the part %s", fileField).WithField(fileField)
		case part.FormName() == fileField:
			result.File, err = readPart(part, maxFileBytes)
		default:
			result.Fields[part.FormName()], err = readTextPart(part)
		}
		if err != nil {
			return upload{}, err
		}
	}
	return upload{}, domain.Errorf(domain.CodeLimitExceeded, "the multipart form exceeds %d parts", maxUploadParts).WithLimit(maxUploadParts)
}

func readTextPart(part *multipart.Part) (string, error) {
	content, err := readPart(part, maxUploadTextBytes)
	if err != nil {
		return "", err
	}
	return string(content), checkStorableText(part.FormName(), string(content))
}

func readPart(part *multipart.Part, maxBytes int) ([]byte, error) {
	name := part.FormName()
	content, err := io.ReadAll(io.LimitReader(part, int64(maxBytes)+1))
	if err != nil {
		return nil, domain.Errorf(domain.CodeInvalidRequest, "part %q is truncated", name).WithField(name)
	}
	if len(content) > maxBytes {
		return nil, domain.Errorf(domain.CodePayloadTooLarge, "part %q exceeds %d bytes", name, maxBytes).WithField(name).WithLimit(maxBytes)
	}
	return content, nil
}
