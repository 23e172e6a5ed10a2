<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Quarterturn account</title>
    <link rel="stylesheet" href="delete-account.css" />
    <script type="module" src="delete-account.js"></script>
  </head>
  <body>
    <main>
      <p class="brand">Quarterturn</p>
      <h1>Delete your account</h1>
      <p>
        This erases your email address and purchase records from our server straight away, and signs
        you out on every device. It can’t be undone.
      </p>
      <noscript><p>Turn on JavaScript to use this page.</p></noscript>

      <form id="email-step" class="step" novalidate>
        <label for="email">Email address</label>
        <input id="email" type="email" autocomplete="email" aria-describedby="email-error" />
        <p id="email-error" role="alert"></p>
        <button>Email me a code</button>
      </form>

      <form id="code-step" class="step" hidden>
        <label for="code">Code sent to <span id="recipient"></span></label>
        <input
          id="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          aria-describedby="code-error"
        />
        <p id="code-error" role="alert"></p>
        <button class="destructive">Delete my account</button>
        <button id="restart" class="secondary" type="button">Get a new code</button>
      </form>

      <p id="result-step" class="step" tabindex="-1" hidden>Your account has been deleted.</p>

      <h2>What stays</h2>
      <ul>
        <li>Your solves and progress, which are stored only on your phone.</li>
        <li>Your purchase in the App Store or Google Play. You can restore it in the app.</li>
        <li>If a purchase was refunded, its store reference, with no link to you.</li>
      </ul>
    </main>
  </body>
</html>
