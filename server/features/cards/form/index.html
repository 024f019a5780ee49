<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Card details</title>
    <link rel="stylesheet" href="/card-form/form.css" />
    <script defer src="{{scriptUrl}}/client.min.js"></script>
    <script defer src="{{scriptUrl}}/hosted-fields.min.js"></script>
    <script type="module" src="/card-form/form.js"></script>
  </head>
  <body>
    <form id="form" aria-label="Card details" novalidate>
      <div id="fields">
        <div class="wide">
          <label for="number">Card number</label>
          <div id="number" class="field"></div>
          <p id="number-error" class="error" aria-live="polite"></p>
        </div>
        <div>
          <label for="expirationDate">Expiry date</label>
          <div id="expirationDate" class="field"></div>
          <p id="expirationDate-error" class="error" aria-live="polite"></p>
        </div>
        <div>
          <label for="cvv">CVV</label>
          <div id="cvv" class="field"></div>
          <p id="cvv-error" class="error" aria-live="polite"></p>
        </div>
        <div class="wide">
          <label for="postalCode">Postal code (optional)</label>
          <div id="postalCode" class="field"></div>
          <p id="postalCode-error" class="error" aria-live="polite"></p>
        </div>
      </div>
      <p id="problem" class="error" role="alert"></p>
      <button id="submit" type="submit" disabled>Loading…</button>
      <button id="reload" type="button" hidden>Try again</button>
    </form>
  </body>
</html>
