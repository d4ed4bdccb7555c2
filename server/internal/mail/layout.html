<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body
    style="
      margin: 0;
      padding: 24px 16px;
      background: #f8fafc;
      color: #0f172a;
      font:
        17px/1.5 system-ui,
        sans-serif;
    "
  >
    <div
      style="
        max-width: 480px;
        margin: auto;
        padding: 24px;
        background: #ffffff;
        border: 1px solid #e2e8f0;
        border-radius: 14px;
      "
    >
      <p style="margin: 0 0 16px; color: #0b6fa1; font-weight: 800">Daylift</p>
      <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 1.3">
        {{.Heading}}
      </h1>
      {{if .Highlight}}
      <p style="font-size: 34px; font-weight: 800; letter-spacing: 6px">
        {{.Highlight}}
      </p>
      {{end}} {{range .Paragraphs}}
      <p style="margin: 0 0 12px">{{.}}</p>
      {{end}}
      <p style="margin: 20px 0 0; color: #475569; font-size: 14px">
        {{.Footer}}
      </p>
    </div>
  </body>
</html>
