<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{% block title %}{% endblock %}</title>
    <style>
      :root {
        color-scheme: light dark;
        --surface: #fff4e3;
        --card: #ffffff;
        --border: #f0e3cf;
        --text: #2e2418;
        --text-secondary: #726455;
        --text-accent: #9a5400;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --surface: #261e14;
          --card: #201911;
          --border: #3b3022;
          --text: #f8f0e4;
          --text-secondary: #b3a492;
          --text-accent: #ffc670;
        }
      }
      * { box-sizing: border-box; }
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; padding: 16px; background: var(--surface); color: var(--text); font: 16px/1.45 system-ui, sans-serif; }
      main { width: 100%; max-width: 420px; padding: 24px; border: 1px solid var(--border); border-radius: 26px; background: var(--card); text-align: center; overflow-wrap: anywhere; text-wrap: balance; }
      svg { width: 160px; height: 160px; }
      h1 { margin: 4px 0 8px; font: 800 28px/1.2 ui-rounded, system-ui, sans-serif; }
      p { margin: 12px 0; color: var(--text-secondary); }
      a { display: block; padding: 14px; color: var(--text-accent); font-weight: 700; text-decoration: none; }
      .overline { margin: 8px 0 0; color: var(--text-accent); font-size: 13px; font-weight: 700; letter-spacing: 1px; text-transform: uppercase; }
      .button { margin: 20px 0; border-radius: 16px; background: #ffb443; color: #2e2418; }
      .button:last-child { margin-bottom: 0; }
      .secondary-button { margin-top: 8px; padding: 11px; border: 1px solid var(--border); border-radius: 999px; color: var(--text); }
      .note { margin-top: 20px; padding-top: 16px; border-top: 1px solid var(--border); font-size: 15px; }
      .code { padding: 12px; border-radius: 16px; background: var(--surface); color: var(--text); font: 700 26px ui-monospace, monospace; letter-spacing: 3px; user-select: all; }
    </style>
  </head>
  <body>
    <main>
      <div aria-hidden="true">{% include "mascot.svg" %}</div>
      <p class="overline">Wagalong</p>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
