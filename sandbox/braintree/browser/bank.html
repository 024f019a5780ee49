<!doctype html>
<!-- Stands in for a bank's challenge, which looks like the bank and not like the app. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bank verification</title>
    <style>
      body {
        margin: 0;
        background: #fff;
        color: #1c2430;
        font:
          1rem/1.4 system-ui,
          sans-serif;
      }
      section {
        display: grid;
        gap: 12px;
        padding: 20px;
      }
      h1,
      p {
        margin: 0;
      }
      h1 {
        color: #14457b;
        font-size: 1.25rem;
      }
      button {
        min-height: 48px;
        border: 1px solid #14457b;
        border-radius: 6px;
        background: #fff;
        color: #14457b;
        font: inherit;
        cursor: pointer;
      }
      a {
        padding: 11px 0;
        color: #14457b;
      }
      button[value='approve'] {
        background: #14457b;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <section aria-label="Sandbox Bank">
      <h1>Sandbox Bank</h1>
      <p>A real bank would ask for a code, or for a tap in its own app.</p>
      <button value="approve">Approve</button>
      <button value="reject">Reject</button>
      <button value="cancel">Cancel</button>
      <a href="sandboxbank://approve">Open the bank's app</a>
      <a href="/bank" target="_blank">Open in a new window</a>
    </section>
    <script>
      for (const button of document.querySelectorAll('button'))
        button.addEventListener('click', () => parent.postMessage(button.value, '*'));
    </script>
  </body>
</html>
