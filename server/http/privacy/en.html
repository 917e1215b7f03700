<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy · Team Attendance</title>
    <style>
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 1.25rem;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        color: #0f172a;
        background: #f8fafc;
      }
      h1,
      h2,
      a {
        color: #173b8c;
      }
      h2 {
        font-size: 1.125rem;
        margin-top: 2rem;
      }
    </style>
  </head>
  <body>
    <main>
      <p><a href="/">Back to the app</a></p>
      <h1>Privacy</h1>
      <p>
        Team Attendance records working hours. Your data is kept on this server, by whoever runs it:
        usually your employer. Ask them about anything that this page leaves open.
      </p>

      <h2>What is stored</h2>
      <ul>
        <li>Your e-mail address, your name, and a hash of your password.</li>
        <li>
          Your punches, with their time, site, vehicle and work type; your notes, photos and
          requests for a fix; each later change to them; and when your phone last reached the
          server.
        </li>
        <li>
          Your position when you clock in and out, only if your team has turned location on and you
          allow it. It is taken at no other time.
        </li>
        <li>
          A hash of your network address when you sign up or get a password or code wrong, to limit
          guessing.
        </li>
        <li>
          On your device: your sign-in, what the app has shown you lately, and whatever is not yet
          sent.
        </li>
      </ul>

      <h2>Who sees it</h2>
      <ul>
        <li>
          You, and your team's admins and owners, who can also export your hours. Other members and
          other teams do not see your hours. A crew's lead sees your name, your present status and
          site, and the punches that they made for you.
        </li>
        <li>
          An admin can give you a code that sets a new password. Your Account screen shows who gave
          one, and your team's admins see that too. For 30 days after such a code was used, the
          account cannot be deleted.
        </li>
        <li>Whoever runs this server can read its database and backups.</li>
        <li>
          The phone app may send crash reports to Google's Crashlytics. They hold facts about the
          phone and your member id, and no notes, photos or positions. Street maps on a phone come
          from Google or Apple, who learn which area is shown. The web app calls no other server,
          and neither has advertising.
        </li>
      </ul>

      <h2>How to delete your account</h2>
      <p>
        <a href="/">Sign in</a>, here or in the app, open <b>Account</b> in the menu, and choose
        <b>Delete account</b>. If you have no team, the button is on the first screen.
      </p>
      <p>
        This erases your address, password, sign-ins and alert devices at once. Your team keeps your
        hours, with their notes, photos and positions, under your name, since you were paid by them.
        It also keeps who gave you sign-in codes. A team in which nobody else has an account is
        deleted whole, with its files.
      </p>
      <p>
        Backups, a PostgreSQL server's own files and logs, and files that were downloaded earlier
        can hold older copies until their keepers replace them. A file that your team exported stays
        on this server for up to 7 days, and has your address if a colleague has your name.
      </p>
    </main>
  </body>
</html>
