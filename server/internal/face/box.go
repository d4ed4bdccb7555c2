package face

import "gonum.org/v1/gonum/spatial/r2"

// box is a rectangle around a face, in the image's pixels.
type box struct {
	centre, size r2.Vec
}

// enclosePoints returns the smallest box that contains points.
func enclosePoints(points []r2.Vec) box {
	bounds := r2.Box{Min: points[0], Max: points[0]}
	for _, point := range points {
		bounds.Min = r2.Vec{X: min(bounds.Min.X, point.X), Y: min(bounds.Min.Y, point.Y)}
		bounds.Max = r2.Vec{X: max(bounds.Max.X, point.X), Y: max(bounds.Max.Y, point.Y)}
	}
	return box{centre: bounds.Center(), size: bounds.Size()}
}

// getSide returns the length of the longer side.
func (b box) getSide() float64 {
	return max(b.size.X, b.size.Y)
}

func (b box) scale(factor float64) box {
	return box{centre: r2.Scale(factor, b.centre), size: r2.Scale(factor, b.size)}
}

func (b box) getArea() float64 {
	return b.size.X * b.size.Y
}

// measureOverlap returns the share of the smaller box that lies inside the other.
func measureOverlap(first, second box) float64 {
	width := measureIntersection(first.centre.X, first.size.X, second.centre.X, second.size.X)
	height := measureIntersection(first.centre.Y, first.size.Y, second.centre.Y, second.size.Y)
	return width * height / min(first.getArea(), second.getArea())
}

// measureIntersection returns the length that two intervals share.
func measureIntersection(firstCentre, firstLength, secondCentre, secondLength float64) float64 {
	start := max(firstCentre-firstLength/2, secondCentre-secondLength/2)
	end := min(firstCentre+firstLength/2, secondCentre+secondLength/2)
	return max(end-start, 0)
}
