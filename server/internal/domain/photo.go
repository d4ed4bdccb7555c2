package domain

// PhotoSize selects one of the stored copies of a photo.
type PhotoSize string

// Values of PhotoSize.
const (
	PhotoFull      PhotoSize = "full"
	PhotoThumbnail PhotoSize = "thumbnail"
)
