<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1" />
    <link rel="icon" href="data:," />
    <title>Signage player</title>
    <style>
      html {
        background: #00486b;
      }
    </style>
    <script>
      // Browsers keep this page for years, but may drop its code, which the server may since have
      // replaced. If nothing gets drawn, fetch the present page and start again.
      setInterval(function () {
        if (document.querySelector('.canvas')) return;
        var page = location.pathname + location.search;
        fetch(page, { cache: 'no-store' })
          .then(function (answer) {
            return answer.text();
          })
          .then(function (html) {
            if (html.indexOf('<title>' + document.title) < 0) throw new Error('Not our page');
            return fetch(page, { cache: 'reload' });
          })
          .then(function (answer) {
            return Promise.all([answer.text(), window.caches && caches.delete('player')]);
          })
          .then(function () {
            location.replace(page);
          });
      }, 45000);
    </script>
    <script type="module" src="./src/main.tsx"></script>
  </head>
  <body></body>
</html>
