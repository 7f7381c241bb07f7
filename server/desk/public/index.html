<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Results desk</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/desk/font/wght.css" />
    <link rel="stylesheet" href="/desk/files/desk.css" />
    <script type="module" src="/desk/files/desk.js"></script>
  </head>
  <body>
    <header class="masthead">
      <h1>Results desk</h1>
      <nav aria-label="Desk" hidden>
        <a href="#draws">Draws</a>
        <a href="#feedback">Feedback</a>
        <button type="button" id="sign-out">Sign out</button>
      </nav>
    </header>
    <main>
      <p id="trouble" class="problem" role="alert"></p>

      <form id="sign-in" class="card" hidden>
        <h2>Sign in</h2>
        <label
          >Operator token <input name="token" type="password" autocomplete="current-password" required
        /></label>
        <p class="hint">The server was started with it, as OPERATOR_TOKEN.</p>
        <button class="primary">Sign in</button>
      </form>

      <section id="draws" aria-label="Draws" hidden>
        <div class="toolbar">
          <label>Draw date <input id="date" type="date" max="9999-12-31" /></label>
          <button type="button" id="today">Today</button>
          <p id="clock" class="hint"></p>
        </div>
        <details id="overdue" class="notice" hidden>
          <summary></summary>
          <div class="actions"></div>
        </details>
        <div id="cards"></div>
      </section>

      <section id="feedback" hidden>
        <h2>Feedback</h2>
        <p id="no-feedback" class="hint" hidden>
          No messages yet. What people write under "Send to us" arrives here.
        </p>
        <ul id="messages"></ul>
        <button type="button" id="older" hidden>Show older</button>
      </section>
    </main>
  </body>
</html>
