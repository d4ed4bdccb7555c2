package domain

// Mail is an e-mail whose text is already translated. Every field is plain text.
type Mail struct {
	To         string   `json:"to"`
	Language   string   `json:"language"`
	Subject    string   `json:"subject"`
	Heading    string   `json:"heading"`
	Paragraphs []string `json:"paragraphs"`
	// Highlight is shown in large type, as a sign-in code is.
	Highlight string `json:"highlight"`
	Footer    string `json:"footer"`
}
