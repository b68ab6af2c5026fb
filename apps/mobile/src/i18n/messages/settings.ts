import type { Translation } from '../translation.ts';

const en = {
  title: 'Settings',
  profile: 'Profile',
  phone: 'Phone number',
  preferences: 'Preferences',
  account: 'Account',
  saved: 'Saved',
  name: {
    label: 'Name',
    hint: 'Shown to the other person during an order.',
    error: 'Enter your name.',
  },
  email: {
    label: 'Email',
    hint: 'We send a receipt after each order. Leave it empty to stop them.',
    error: 'Enter an address like name@example.com.',
    empty: 'Add one to get receipts',
  },
  notifications: {
    title: 'Notifications',
    hint: 'Order updates and messages',
    deniedTitle: 'Notifications are off on this phone',
    deniedMessage: 'You’ll see order updates only while the app is open.',
    allow: 'Allow notifications',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your bonus and orders stay in your account. You’ll need a text message code to sign in again.',
    driverMessage: 'You’ll go offline and get no offers until you sign in again.',
    undeliveredTitle: 'Some trip steps haven’t been sent',
    undeliveredMessage:
      'Signing out erases them, and the fare may be wrong. Connect and wait until they are sent.',
    activeOrder: 'Your current order continues, but this phone will stop following it.',
    failed:
      'We couldn’t reach the server. If you sign out now, this phone may still get your notifications.',
    force: 'Sign out anyway',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message: 'This can’t be undone.',
    removedTitle: 'What we erase',
    removedMessage:
      'Your profile, photos, saved places and chats, and the addresses and notes in your orders.',
    keptTitle: 'What we keep',
    keptMessage:
      'Order amounts, and your number in an irreversibly coded form, so that the signup bonus is given once and unpaid fees stay due.',
    lostBonus: 'You’ll lose your {{amount}} bonus.',
    unsettledBalance: 'We still owe you {{amount}}. Settle it with our office first.',
    openOrder: 'You have an open order or a claimed job. Finish or cancel it first.',
    done: 'Your account has been deleted',
  },
} as const;

const mn: Translation<typeof en> = {
  title: 'Тохиргоо',
  profile: 'Хувийн мэдээлэл',
  phone: 'Утасны дугаар',
  preferences: 'Ерөнхий',
  account: 'Бүртгэл',
  saved: 'Хадгаллаа',
  name: { label: 'Нэр', hint: 'Жолооч эсвэл захиалагчид харагдана.', error: 'Нэрээ оруулна уу.' },
  email: {
    label: 'И-мэйл',
    hint: 'Захиалга бүрийн дараа баримт илгээнэ. Авахгүй бол хоосон үлдээнэ үү.',
    error: 'name@example.com хэлбэрээр оруулна уу.',
    empty: 'Баримт авах хаягаа нэмээрэй',
  },
  notifications: {
    title: 'Мэдэгдэл',
    hint: 'Захиалгын явц, мессеж',
    deniedTitle: 'Энэ утсанд мэдэгдэл хаалттай байна',
    deniedMessage: 'Захиалгын явц зөвхөн апп нээлттэй үед харагдана.',
    allow: 'Мэдэгдэл зөвшөөрөх',
  },
  signOut: {
    action: 'Гарах',
    title: 'Бүртгэлээсээ гарах уу?',
    message: 'Бонус, захиалгууд тань хэвээр үлдэнэ. Дахин нэвтрэхдээ мессежээр код авна.',
    driverMessage: 'Та офлайн болж, дахин нэвтрэх хүртлээ дуудлага авахгүй.',
    undeliveredTitle: 'Аяллын зарим алхам илгээгдээгүй байна',
    undeliveredMessage:
      'Одоо гарвал эдгээр нь устаж, төлбөр буруу бодогдож болзошгүй. Сүлжээнд холбогдоод илгээгдтэл хүлээнэ үү.',
    activeOrder: 'Одоогийн захиалга үргэлжлэх боловч явц нь энэ утсанд харагдахгүй.',
    failed: 'Сервертэй холбогдож чадсангүй. Одоо гарвал мэдэгдэл энэ утсанд ирсээр байж магадгүй.',
    force: 'Шууд гарах',
  },
  deletion: {
    action: 'Бүртгэлийг устгах',
    title: 'Бүртгэлээ устгах уу?',
    message: 'Устгасны дараа сэргээх боломжгүй.',
    removedTitle: 'Устах мэдээлэл',
    removedMessage: 'Хувийн мэдээлэл, зураг, хадгалсан газар, чат, захиалгын хаяг, тэмдэглэл.',
    keptTitle: 'Үлдэх мэдээлэл',
    keptMessage:
      'Захиалгын дүн, дугаарын тань буцаан тайлагдахгүйгээр кодолсон хэлбэр. Үүгээр бүртгэлийн бонусыг нэг л удаа олгож, төлөөгүй хураамжийг тооцно.',
    lostBonus: 'Таны {{amount}} бонус хүчингүй болно.',
    unsettledBalance: 'Танд олгох {{amount}} үлдсэн байна. Эхлээд оффист тооцоогоо хийнэ үү.',
    openOrder: 'Танд дуусаагүй захиалга байна. Эхлээд дуусгах эсвэл цуцална уу.',
    done: 'Таны бүртгэлийг устгалаа',
  },
};

export const settings = { en, mn };
