<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>{{bankTitle}}</title>
    <link rel="stylesheet" href="/card-form/form.css" />
    {{scripts}}
    <script type="module" src="/card-form/verify.js"></script>
  </head>
  <body>
    <section aria-label="{{bankTitle}}">
      <p id="checking" role="status">{{checking}}</p>
      <div id="challenge" hidden></div>
    </section>
  </body>
</html>
