import type { Texts } from '../en';

export const privacy: Texts['privacy'] = {
  title: 'Privacidad',
  download: {
    title: 'Descargar mis datos',
    hint: 'Cuenta y movimientos, en un archivo JSON',
    progress: 'Reuniendo movimientos: {{entryCount}}',
    failed: 'No se ha podido guardar el archivo. Libera espacio y vuelve a intentarlo.',
  },
  notice: {
    sections: {
      stored: 'Qué guardamos y quién lo ve',
      protection: 'Cómo se protege',
      recipients: 'Quién más trata datos',
      rights: 'Tus derechos',
      operator: 'Responsable del tratamiento',
    },
    account: {
      title: 'Tu cuenta',
      body: 'Nombre, correo, datos de acceso, idioma, tema, zona horaria y preferencias de notificación. Tu nombre lo ven tus grupos y quien tenga su código de invitación. Los demás miembros nunca ven tu correo.',
    },
    groups: {
      title: 'Grupos',
      body: 'Los gastos, pagos, suscripciones, sugerencias y nombres que introduces o importas, y quién cambió qué. Los ven los miembros del grupo. Quien ha salido aún puede descargar los movimientos que le afectan.',
    },
    payouts: {
      title: 'Datos de cobro',
      body: 'Tus usuarios de PayPal, Revolut y Satispay, tu IBAN y su titular, si los añades. Los ven los miembros actuales de tus grupos, para poder pagarte.',
    },
    cards: {
      title: 'Tarjetas de fidelidad',
      body: 'La tienda, el código y el color de cada tarjeta. Son visibles para ti y para los grupos con los que las compartes.',
    },
    receipts: {
      title: 'Fotos de recibos',
      body: 'Las fotos que adjuntas, sin ubicación ni datos de la cámara. Las ven los miembros del grupo.',
    },
    plan: {
      title: 'Tu plan',
      body: 'Cuántos gastos añades cada mes y, con Pro, la referencia de compra de la tienda y su vencimiento. Nunca vemos tu tarjeta de pago.',
    },
    support: {
      title: 'Mensajes a soporte',
      body: 'Lo que nos escribes, con tu correo, idioma, plataforma y versión de la app.',
    },
    technical: {
      title: 'Datos técnicos',
      body: 'Un identificador aleatorio por dispositivo y un registro de tus solicitudes, para que nada cuente dos veces. La hora de los códigos de invitación erróneos, para que nadie los adivine. Un token push, si permites las notificaciones.',
    },
    encryption: {
      title: 'Cifrado',
      body: 'Los datos se cifran en tránsito y en tu móvil. Los IBAN y los códigos de las tarjetas también se cifran antes de guardarse. No es cifrado de extremo a extremo: nuestro servidor puede descifrarlos para quien tiene permiso para verlos.',
    },
    permissions: {
      title: 'En tu móvil',
      body: 'La cámara solo se usa para escanear códigos y fotografiar recibos, y Quotino solo recibe las fotos que eliges. Nunca usa tu micrófono, ubicación ni contactos, ni ve tu cara o tu huella. Al cerrar sesión, tus datos se borran del móvil.',
    },
    hosting: {
      title: 'Alojamiento',
      body: 'Google Firebase gestiona por nosotros el acceso, la base de datos y el servidor, y un proveedor de almacenamiento guarda las fotos. Registran direcciones IP por seguridad. Los datos pueden tratarse fuera de la UE, también en Estados Unidos, según sus acuerdos de tratamiento de datos.',
    },
    scanner: {
      title: 'Escaneo en Android',
      body: 'ML Kit de Google lee los códigos en el propio móvil. Envía a Google datos de uso y diagnóstico, como el modelo del dispositivo, la versión de la app, un identificador de instalación, tiempos y errores, pero no la imagen ni el código.',
    },
    platforms: {
      title: 'Tiendas, notificaciones y apps de pago',
      body: 'Apple o Google gestiona las compras de Pro y entrega las notificaciones, cuyo texto incluye nombres e importes. Una app de pago solo recibe el usuario del destinatario y el importe cuando la abres.',
    },
    purpose: {
      title: 'Para qué usamos tus datos',
      body: 'Para prestar el servicio que has solicitado (artículo 6.1.b del RGPD) y mantenerlo seguro, que es nuestro interés legítimo (artículo 6.1.f). El análisis de tus gastos se calcula en tu móvil. No elaboramos perfiles.',
    },
    retention: {
      title: 'Cuánto tiempo los guardamos',
      body: 'Hasta que elimines tu cuenta. Los movimientos compartidos, con su texto y su historial, quedan después como «Antiguo miembro» mientras exista el grupo. La foto de un gasto eliminado se borra tras un día, y una nunca adjuntada, tras 30. Las copias de seguridad de nuestros proveedores pueden tardar 180 días en borrarse.',
    },
    control: {
      title: 'Tú decides',
      body: 'En Ajustes puedes corregir o descargar tus datos, o eliminar tu cuenta. Escríbenos para limitar su uso, oponerte o cualquier otra solicitud. También puedes reclamar ante tu autoridad de protección de datos.',
    },
    contact: 'Escríbenos',
    revised: 'Última actualización: {{day}}',
  },
  deletion: {
    sections: {
      groups: 'Tus grupos',
      deleted: 'Qué se elimina',
      kept: 'Qué se queda',
      copy: 'Guarda una copia',
    },
    openBalances: 'Eliminar tu cuenta no liquida ningún saldo. Toca un grupo para saldar cuentas antes.',
    groupErased: 'Se elimina: eres su único miembro',
    groupPassed: 'Pasa a {{name}}',
    identity: {
      title: 'Tu cuenta',
      body: 'Nombre, correo, datos de cobro, ajustes, mensajes a soporte y las copias en tus dispositivos.',
    },
    uploads: {
      title: 'Tus tarjetas y fotos de recibos',
      body: 'También las que has compartido con un grupo.',
    },
    membership: {
      title: 'Tu parte en las suscripciones',
      body: 'Sales de todos los grupos. Las suscripciones que añadiste o que pagas quedan en pausa.',
    },
    entries: {
      title: 'Gastos y pagos compartidos',
      body: 'Conservan sus títulos y notas, con «Antiguo miembro» en lugar de tu nombre, así que ningún saldo cambia.',
    },
    store: {
      title: 'Cancela Pro en la tienda',
      body: 'Eliminar tu cuenta no cancela una suscripción a Pro. Si tienes una, cancélala en App Store o Google Play, o seguirá renovándose.',
    },
    final: {
      title: 'No se puede deshacer',
      body: 'La cuenta {{email}} se eliminará para siempre.',
    },
    unsent_one: '{{count}} cambio no se ha enviado y se perderá.',
    unsent_other: '{{count}} cambios no se han enviado y se perderán.',
    confirmLabel: 'Escribe {{word}} para confirmar',
    confirm: 'Eliminar mi cuenta',
    done: 'Tu cuenta se ha eliminado.',
  },
};
