<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ritu development</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0 auto;
        padding: 24px 16px;
        max-width: 720px;
        background: #fedfce;
        color: #3e3e3e;
        font:
          16px/22px system-ui,
          sans-serif;
      }
      h1,
      h2 {
        margin: 0 0 12px;
        font-family: Georgia, serif;
      }
      section {
        margin-top: 16px;
        padding: 20px;
        border-radius: 18px;
        background: #fff;
      }
      ul {
        margin: 0;
        padding: 0;
        list-style: none;
      }
      ul:empty::after {
        content: 'Nothing yet.';
        color: #585858;
      }
      li {
        padding: 8px 0;
        border-top: 1px solid #f0ddcd;
        overflow-wrap: anywhere;
      }
      li strong,
      label {
        display: block;
      }
      input,
      button {
        box-sizing: border-box;
        height: 44px;
        margin: 8px 8px 0 0;
        padding: 0 16px;
        border-radius: 12px;
        font: inherit;
      }
      input {
        display: block;
        width: 100%;
        border: 1px solid #96470f;
      }
      button {
        border: 0;
        background: #f7ba53;
        color: #3a2410;
        cursor: pointer;
      }
    </style>
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <h1>Ritu development</h1>
    <section>
      <h2>Plan</h2>
      <form id="plan-form">
        <label>Account <input name="email" type="email" list="emails" required /></label>
        <datalist id="emails"></datalist>
      </form>
      <p id="plan-status" role="status"></p>
    </section>
    <section>
      <h2>Inbox</h2>
      <ul id="mail"></ul>
    </section>
    <section>
      <h2>Sent pushes</h2>
      <ul id="pushes"></ul>
    </section>
  </body>
</html>
