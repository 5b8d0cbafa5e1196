<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{.Subject}}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #121418 !important; }
        .card { background: #1e2127 !important; color: #f2f4f8 !important; }
        .brand { color: #7aaeff !important; }
        .code { background: #182b4a !important; color: #f2f4f8 !important; }
        .muted { color: #a3acba !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f4f6fa">
    <table role="presentation" width="100%" cellspacing="0" cellpadding="0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="max-width: 480px; table-layout: fixed; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; overflow-wrap: break-word">
            <tr>
              <td class="brand" style="padding: 0 28px 16px; color: #1d63dc; font-size: 20px; font-weight: 700">Mainstay</td>
            </tr>
            <tr>
              <td class="card" style="padding: 28px; border-radius: 20px; background: #ffffff; color: #101828">
                <h1 style="margin: 0; font-size: 24px; line-height: 30px; font-weight: 600">{{.Heading}}</h1>
                {{- range .Paragraphs}}
                <p style="margin: 16px 0 0">{{.}}</p>
                {{- end}}
                {{- with .Code}}
                <p class="code" style="margin: 24px 0 0; padding: 18px 0; border-radius: 14px; background: #e4eeff; color: #101828; font: 600 28px/32px ui-monospace, Menlo, Consolas, monospace; letter-spacing: 5px; text-align: center">{{.}}</p>
                {{- end}}
                {{- with .Action}}
                <a href="{{.URL}}" style="display: block; margin-top: 16px; padding: 14px 24px; border-radius: 26px; background: #1d63dc; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{.Label}}</a>
                {{- end}}
              </td>
            </tr>
            {{- with .Footnote}}
            <tr>
              <td class="muted" style="padding: 16px 28px 0; color: #566173; font-size: 14px; line-height: 20px">{{.}}</td>
            </tr>
            {{- end}}
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
