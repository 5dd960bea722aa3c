<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Checkout</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="/styles.css" />
    <script type="module" src="/checkout.js"></script>
  </head>
  <body class="checkout">
    <main class="card">
      <p class="label">Platform checkout · simulated</p>
      <h1>Vouchline bond</h1>
      <p id="amount" class="amount"></p>
      <p id="message" role="status">Loading…</p>
      <form id="actions" hidden>
        <button class="primary">Pay</button>
        <button value="declined">Decline</button>
      </form>
      <a id="return-link" hidden>Return to Vouchline</a>
    </main>
  </body>
</html>
