import type { Translation } from '../translation.ts';

const en = {
  language: 'Language',
  languageNames: { mn: 'Монгол', en: 'English' },
  signIn: {
    title: 'Every ride in the city,\nin one app',
    subtitle: 'Enter your number and we’ll text you a code.',
    phone: 'Phone number',
    phoneError: 'Enter your 8-digit mobile number.',
    bonusHint: 'New here? Get a {{amount}} ride bonus.',
    sendCode: 'Send code',
  },
  code: {
    title: 'Enter the code',
    sentTo: 'We sent a 6-digit code to {{phone}}.',
    requestedFor: 'You asked for a code for {{phone}}.',
    label: 'Verification code',
    verify: 'Verify',
    resend: 'Resend code',
    resendIn: 'Resend code in {{countdown}}',
    resent: 'We sent you a new code',
    changeNumber: 'Change number',
    tryLater: 'Try again later',
    rateLimited: 'We can’t send a new code yet. A code from the last 5 minutes still works.',
    failed: 'We couldn’t send the text message. Request a new code when the timer ends.',
  },
  profile: {
    title: 'What’s your name?',
    subtitle: 'Your driver uses it to find you at the pickup.',
    name: 'Name',
    nameError: 'Enter your name.',
    consent: 'By continuing, you agree that we use your details as the privacy notice describes.',
  },
  bonus: { title: 'Bonus received', message: '{{amount}} is ready for your first ride.' },
  privacy: {
    title: 'Privacy notice',
    subtitle: 'What we keep, who sees it and how to delete it.',
    collected: {
      title: 'What we keep',
      body: 'Your phone number, name, saved places, orders and chat messages, and your email if you add one. For drivers, also licence and vehicle details with their photos.',
    },
    location: {
      title: 'Your location',
      body: 'We use it to set your pickup and show cars nearby. A driver’s location is recorded while they are online, to offer orders and measure trips.',
    },
    visibility: {
      title: 'Who sees it',
      body: 'You and your driver see each other’s phone number, notes and the car’s position only during the order. A trip link that you share shows no phone number.',
    },
    providers: {
      title: 'Services we rely on',
      body: 'Map, text message, notification and crash report providers receive only what they need. Some of them are outside Mongolia.',
    },
    deletion: {
      title: 'Deleting your data',
      body: 'Delete your account in Settings at any time. We keep only order amounts and a coded form of your number, so that the signup bonus is given once and unpaid fees stay due.',
    },
  },
} as const;

const mn: Translation<typeof en> = {
  language: 'Хэл',
  languageNames: { mn: 'Монгол', en: 'English' },
  signIn: {
    title: 'Хотын бүх унаа\nнэг аппад',
    subtitle: 'Дугаараа оруулбал бид код илгээнэ.',
    phone: 'Утасны дугаар',
    phoneError: '8 оронтой гар утасны дугаараа оруулна уу.',
    bonusHint: 'Шинээр бүртгүүлээд {{amount}} бонус аваарай.',
    sendCode: 'Код авах',
  },
  code: {
    title: 'Кодоо оруулна уу',
    sentTo: '{{phone}} дугаарт 6 оронтой код илгээлээ.',
    requestedFor: 'Та {{phone}} дугаарт код хүссэн байна.',
    label: 'Баталгаажуулах код',
    verify: 'Баталгаажуулах',
    resend: 'Код дахин илгээх',
    resendIn: 'Дахин илгээх хүртэл {{countdown}}',
    resent: 'Шинэ код илгээлээ',
    changeNumber: 'Дугаар солих',
    tryLater: 'Дараа дахин оролдоно уу',
    rateLimited: 'Шинэ код илгээх болоогүй байна. Сүүлийн 5 минутад ирсэн код хүчинтэй хэвээр.',
    failed: 'Мессеж илгээж чадсангүй. Хугацаа дуусмагц шинэ код авна уу.',
  },
  profile: {
    title: 'Таныг хэн гэдэг вэ?',
    subtitle: 'Жолооч таныг нэрээр тань таньж авна.',
    name: 'Нэр',
    nameError: 'Нэрээ оруулна уу.',
    consent: 'Үргэлжлүүлснээр та мэдээллээ нууцлалын бодлогын дагуу ашиглуулахыг зөвшөөрнө.',
  },
  bonus: { title: 'Бонус авлаа', message: 'Таны хэтэвчинд {{amount}} орлоо.' },
  privacy: {
    title: 'Нууцлалын бодлого',
    subtitle: 'Бид юу хадгалдаг, хэн хардаг, яаж устгах тухай.',
    collected: {
      title: 'Бидний хадгалдаг мэдээлэл',
      body: 'Таны утасны дугаар, нэр, хадгалсан газар, захиалга, чат, мөн оруулсан бол и-мэйл хаяг. Жолоочийн хувьд үнэмлэх, тээврийн хэрэгслийн мэдээлэл, зураг нэмэгдэнэ.',
    },
    location: {
      title: 'Таны байршил',
      body: 'Суух хаягийг тодорхойлж, ойр байгаа машиныг харуулахад ашиглана. Дуудлага хуваарилж, замыг хэмжихийн тулд жолоочийн байршлыг онлайн үед нь бүртгэнэ.',
    },
    visibility: {
      title: 'Хэн харах вэ',
      body: 'Утасны дугаар, тэмдэглэл, машины байршлыг зөвхөн захиалгын үеэр та болон жолооч харна. Таны хуваалцсан аяллын холбоост утасны дугаар харагдахгүй.',
    },
    providers: {
      title: 'Хамтрагч үйлчилгээнүүд',
      body: 'Газрын зураг, мессеж, мэдэгдэл, алдааны тайлангийн үйлчилгээнд зөвхөн шаардлагатай мэдээллийг дамжуулна. Тэдгээрийн зарим нь гадаад улсад байрладаг.',
    },
    deletion: {
      title: 'Мэдээллээ устгах',
      body: 'Тохиргооноос бүртгэлээ хүссэн үедээ устгаж болно. Бонусыг нэг л удаа олгож, төлөөгүй хураамжийг тооцохын тулд захиалгын дүн, дугаарын тань кодолсон хэлбэрийг л үлдээнэ.',
    },
  },
};

export const auth = { en, mn };
