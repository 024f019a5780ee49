<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>{{title}}</title>
    <link rel="stylesheet" href="/card-form/form.css" />
    {{scripts}}
    <script type="module" src="/card-form/form.js"></script>
  </head>
  <body>
    <form id="form" aria-label="{{title}}" data-sentences="{{sentences}}" novalidate>
      <div id="fields">
        <div class="wide">
          <label for="number">{{number}}</label>
          <div id="number" class="field"></div>
          <p id="number-error" class="error" aria-live="polite"></p>
        </div>
        <div>
          <label for="expirationDate">{{expirationDate}}</label>
          <div id="expirationDate" class="field"></div>
          <p id="expirationDate-error" class="error" aria-live="polite"></p>
        </div>
        <div>
          <label for="cvv">{{cvv}}</label>
          <div id="cvv" class="field"></div>
          <p id="cvv-error" class="error" aria-live="polite"></p>
        </div>
        <div class="wide">
          <label for="postalCode">{{postalCode}}</label>
          <div id="postalCode" class="field"></div>
          <p id="postalCode-error" class="error" aria-live="polite"></p>
        </div>
      </div>
      <p id="problem" class="error" role="alert"></p>
      <button id="submit" type="submit" disabled>{{loading}}</button>
      <button id="reload" type="button" hidden>{{retry}}</button>
    </form>
  </body>
</html>
