<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #fff4e3; color: #2e2418; font: 16px/1.45 system-ui, sans-serif">
    <div style="max-width: 420px; margin: auto; padding: 24px; border-radius: 26px; background: #ffffff; text-align: center">
      <h1 style="margin: 0 0 20px; font-size: 26px">Sign in to Wagalong</h1>
      <a href="{{ link }}" style="display: block; padding: 14px; border-radius: 16px; background: #ffb443; color: #2e2418; font-weight: 700; text-decoration: none">Sign in on this phone</a>
      <p style="color: #726455">Or type this code in the app:</p>
      <p style="font: 700 28px monospace; letter-spacing: 3px">{{ code }}</p>
      <p style="color: #726455; font-size: 13px">It works once, for {{ lifetime_minutes }} minutes. If you didn’t ask to sign in, ignore this email.</p>
    </div>
  </body>
</html>
