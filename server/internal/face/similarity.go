package face

import "gonum.org/v1/gonum/spatial/r2"

// similarity is a rotation and a uniform scaling, followed by a translation.
type similarity struct {
	// cosine and sine are those of the angle, multiplied by the scale.
	cosine, sine float64
	translation  r2.Vec
}

// fitSimilarity returns the similarity that maps sourcePoints onto targetPoints with the least squared error.
func fitSimilarity(sourcePoints, targetPoints []r2.Vec) similarity {
	sourceCentroid, targetCentroid := computeCentroid(sourcePoints), computeCentroid(targetPoints)
	var dotSum, crossSum, squaredNormSum float64
	for index := range sourcePoints {
		source, target := r2.Sub(sourcePoints[index], sourceCentroid), r2.Sub(targetPoints[index], targetCentroid)
		dotSum += r2.Dot(source, target)
		crossSum += r2.Cross(source, target)
		squaredNormSum += r2.Norm2(source)
	}
	fitted := similarity{cosine: dotSum / squaredNormSum, sine: crossSum / squaredNormSum}
	fitted.translation = r2.Sub(targetCentroid, fitted.transformPoint(sourceCentroid))
	return fitted
}

func (s similarity) transformPoint(point r2.Vec) r2.Vec {
	return r2.Add(r2.Vec{X: s.cosine*point.X - s.sine*point.Y, Y: s.sine*point.X + s.cosine*point.Y}, s.translation)
}

func computeCentroid(points []r2.Vec) r2.Vec {
	var sum r2.Vec
	for _, point := range points {
		sum = r2.Add(sum, point)
	}
	return r2.Scale(1/float64(len(points)), sum)
}
