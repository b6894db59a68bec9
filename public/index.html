<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#080A14" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* Rapid taps roll the dice instead of zooming the page. */
      * {
        touch-action: manipulation;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
    </style>
    <script>
      // Applies the stored theme before the first paint; the bundle loads later.
      {
        let scheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
        try {
          const { theme } = JSON.parse(localStorage.getItem('settings'));
          if (theme === 'light' || theme === 'dark') scheme = theme;
        } catch {
          // Absent or unreadable settings mean the system theme.
        }
        const backgroundColor = scheme === 'dark' ? '#080A14' : '#F4EEE1';
        Object.assign(document.documentElement.style, { colorScheme: scheme, backgroundColor });
        document.querySelector('meta[name="theme-color"]').content = backgroundColor;
      }
    </script>
  </head>
  <body>
    <noscript>Tumblewick needs JavaScript to roll dice.</noscript>
    <div id="root"></div>
  </body>
</html>
