<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacidad · Team Attendance</title>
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
      <p><a href="/">Volver a la app</a></p>
      <h1>Privacidad</h1>
      <p>
        Team Attendance registra las horas de trabajo. Tus datos se guardan en este servidor, a
        cargo de quien lo administra: normalmente, tu empresa. Pregúntale lo que esta página no
        aclare.
      </p>

      <h2>Qué se guarda</h2>
      <ul>
        <li>Tu correo, tu nombre y un hash de tu contraseña.</li>
        <li>
          Tus marcas, con su hora, sitio, vehículo y tipo de trabajo; tus notas, fotos y solicitudes
          de corrección; cada cambio posterior; y la última vez que tu teléfono se conectó al
          servidor.
        </li>
        <li>
          Tu ubicación al marcar la entrada y la salida, solo si tu equipo activó la ubicación y tú
          lo permites. No se toma en ningún otro momento.
        </li>
        <li>
          Un hash de tu dirección de red cuando creas una cuenta o te equivocas de contraseña o de
          código, para limitar los intentos.
        </li>
        <li>
          En tu dispositivo: tu sesión, lo que la app te mostró hace poco y lo que aún no se ha
          enviado.
        </li>
      </ul>

      <h2>Quién lo ve</h2>
      <ul>
        <li>
          Tú, y los administradores y propietarios de tu equipo, que también pueden exportar tus
          horas. Los demás miembros y los otros equipos no ven tus horas. El encargado de una
          cuadrilla ve tu nombre, tu estado y sitio actuales, y las marcas que hizo por ti.
        </li>
        <li>
          Un administrador puede darte un código de acceso para elegir una contraseña nueva. Tu
          pantalla Cuenta muestra quién lo dio, y los administradores de tu equipo también lo ven.
          Durante 30 días después de usar ese código, la cuenta no se puede eliminar.
        </li>
        <li>
          Quien administra este servidor puede leer su base de datos y sus copias de seguridad.
        </li>
        <li>
          La app del teléfono puede enviar informes de fallos a Crashlytics, de Google. Contienen
          datos del teléfono y tu identificador de miembro, pero no notas, fotos ni ubicaciones. Los
          mapas del teléfono vienen de Google o de Apple, que saben qué zona se muestra. La app web
          no llama a ningún otro servidor, y ninguna de las dos tiene publicidad.
        </li>
      </ul>

      <h2>Cómo eliminar tu cuenta</h2>
      <p>
        <a href="/">Inicia sesión</a>, aquí o en la app, abre <b>Cuenta</b> en el menú y elige
        <b>Eliminar cuenta</b>. Si no tienes equipo, el botón está en la primera pantalla.
      </p>
      <p>
        Esto borra de inmediato tu correo, tu contraseña, tus sesiones y tus dispositivos de avisos.
        Tu equipo conserva tus horas, con sus notas, fotos y ubicaciones, bajo tu nombre, porque con
        ellas se te pagó. También conserva quién te dio códigos de acceso. Un equipo en el que nadie
        más tiene cuenta se elimina por completo, con sus archivos.
      </p>
      <p>
        Las copias de seguridad, los archivos y registros propios de un servidor PostgreSQL y los
        archivos descargados antes pueden contener copias anteriores hasta que quien los guarda los
        reemplace. Un archivo que tu equipo exportó permanece en este servidor hasta 7 días, y
        contiene tu correo si un compañero se llama igual que tú.
      </p>
    </main>
  </body>
</html>
