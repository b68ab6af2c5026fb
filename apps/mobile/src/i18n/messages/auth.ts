import type { Translation } from '../translation.ts';

const en = {
  language: 'Language',
  languageNames: { mn: 'Монгол', en: 'English' },
  signIn: {
    title: 'Every ride in the city,\nin one app',
    subtitle: 'Enter your number and we’ll text you a code.',
    phone: 'Phone number',
    phoneError: 'Enter your 8-digit mobile number.',
    bonusHint: 'New here? Get a <bold>{{amount}}</bold> ride bonus.',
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
      body: 'We use it to set your pickup and show cars nearby. A driver’s location is recorded while they are online, to offer orders and measure trips. A trip’s GPS track is kept for 60 days.',
    },
    visibility: {
      title: 'Who sees it',
      body: 'Drivers who are offered your order see its addresses. You and your driver see each other’s phone number, notes and the car’s position only during the order. Our staff can see orders and phone numbers to help you. A trip link that you share shows the addresses, the car and its position, but no name or phone number.',
    },
    providers: {
      title: 'Services we rely on',
      body: 'Map, text message, notification and crash report providers receive only what they need. Some of them are outside Mongolia.',
    },
    deletion: {
      title: 'Deleting your data',
      body: 'Delete your account in Settings whenever you have no open order. We keep only order amounts and a coded form of your number, so that the signup bonus is given once and unpaid fees stay due.',
    },
  },
} as const;

const mn: Translation<typeof en> = {
  language: 'Хэл',
  languageNames: { mn: 'Монгол', en: 'English' },
  signIn: {
    title: 'Хотын бүх унаа\nнэг аппад',
    subtitle: 'Дугаараа оруулаад код аваарай.',
    phone: 'Утасны дугаар',
    phoneError: '8 оронтой гар утасны дугаараа оруулна уу.',
    bonusHint: 'Анх бүртгүүлбэл <bold>{{amount}}</bold> бонустой.',
    sendCode: 'Код авах',
  },
  code: {
    title: 'Кодоо оруулна уу',
    sentTo: '{{phone}} дугаарт код илгээлээ.',
    requestedFor: 'Код авах дугаар: {{phone}}.',
    label: 'Баталгаажуулах код',
    verify: 'Баталгаажуулах',
    resend: 'Код дахин илгээх',
    resendIn: 'Дахин илгээх ({{countdown}})',
    resent: 'Шинэ код илгээлээ',
    changeNumber: 'Дугаар солих',
    tryLater: 'Дараа дахин оролдоно уу',
    rateLimited: 'Шинэ код илгээх болоогүй байна. Сүүлийн 5 минутад ирсэн код хүчинтэй хэвээр.',
    failed: 'Мессеж илгээж чадсангүй. Хугацаа дуусмагц шинэ код авна уу.',
  },
  profile: {
    title: 'Таныг хэн гэдэг вэ?',
    subtitle: 'Жолооч таныг нэрээр тань дуудна.',
    name: 'Нэр',
    nameError: 'Нэрээ оруулна уу.',
    consent: 'Үргэлжлүүлбэл мэдээллээ нууцлалын бодлогын дагуу ашиглуулахыг зөвшөөрсөнд тооцно.',
  },
  bonus: { title: 'Бонус авлаа', message: 'Таны хэтэвчинд {{amount}} орлоо.' },
  privacy: {
    title: 'Нууцлалын бодлого',
    subtitle: 'Юу хадгалах, хэн харах, яаж устгах вэ?',
    collected: {
      title: 'Хадгалах мэдээлэл',
      body: 'Таны утасны дугаар, нэр, хадгалсан газар, захиалга, чат, и-мэйл хаяг (оруулсан бол). Жолоочийн үнэмлэх, машины мэдээлэл, зургийг мөн хадгална.',
    },
    location: {
      title: 'Таны байршил',
      body: 'Эхлэх хаягийг тодорхойлж, ойрын машиныг харуулахад ашиглана. Дуудлага хуваарилж, явсан замыг хэмжихийн тулд жолоочийн байршлыг онлайн үед нь бүртгэнэ. Аяллын GPS мэдээллийг 60 хоног хадгална.',
    },
    visibility: {
      title: 'Хэн харах вэ?',
      body: 'Дуудлага очсон жолооч захиалгын хаягийг харна. Та болон жолооч бие биеийнхээ утасны дугаар, тэмдэглэл, машины байршлыг зөвхөн захиалгын үеэр харна. Манай ажилтан танд туслахын тулд захиалга, утасны дугаарыг харж болно. Таны хуваалцсан холбоосоор хаяг, машин, түүний байршил харагдах ч нэр, утасны дугаар харагдахгүй.',
    },
    providers: {
      title: 'Гуравдагч талын үйлчилгээ',
      body: 'Газрын зураг, мессеж, мэдэгдэл, алдааны тайлангийн үйлчилгээнд зөвхөн шаардлагатай мэдээллийг дамжуулна. Тэдгээрийн зарим нь гадаад улсад байрладаг.',
    },
    deletion: {
      title: 'Мэдээллээ устгах',
      body: 'Дуусаагүй захиалга байхгүй үед Тохиргоо хэсгээс бүртгэлээ устгаж болно. Бүртгэлийн бонусыг нэг л удаа олгож, төлөөгүй хураамжийг тооцохын тулд захиалгын дүн, дугаарын тань кодолсон хэлбэрийг л үлдээнэ.',
    },
  },
};

export const auth = { en, mn };
