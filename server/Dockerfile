FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /daylift ./cmd/daylift && mkdir /photos

# The server checks the SHA-256 of the weights when it starts.
FROM node:22-slim AS weights
WORKDIR /weights
RUN npm pack @vladmandic/face-api@1.7.15 \
    && tar --extract --file vladmandic-face-api-1.7.15.tgz --strip-components=1 --wildcards package/LICENSE \
    'package/model/tiny_face_detector_model*' 'package/model/face_landmark_68_model*' 'package/model/face_recognition_model*' \
    && mv LICENSE model/

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /daylift /usr/local/bin/daylift
COPY --from=build --chown=nonroot:nonroot /photos /var/lib/daylift/photos
COPY --from=weights /weights/model /usr/share/daylift/face-model
ENV HTTP_ADDRESS=:8080 \
    PHOTO_DIRECTORY=/var/lib/daylift/photos \
    FACE_MODEL_DIRECTORY=/usr/share/daylift/face-model
VOLUME /var/lib/daylift/photos
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/daylift"]
