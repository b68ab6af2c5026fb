import type { DriverOptions } from '@mobility/server/test';

/** The first ten cover every service, class and vehicle category. A larger fleet repeats the list. */
// prettier-ignore
export const DRIVER_PROFILES: DriverOptions[] = [
  { name: 'Бат-Эрдэнэ', vehicle: { model: 'Hyundai Sonata', colour: 'yellow' }, services: ['taxi', 'delivery'], classes: ['standard'] },
  { name: 'Тэмүүлэн', vehicle: { model: 'Toyota Prius 20', colour: 'white' }, services: ['taxi', 'delivery'], classes: ['basic'] },
  { name: 'Билгүүн', vehicle: { model: 'Nissan Leaf', colour: 'green' }, services: ['taxi'], classes: ['eco'] },
  { name: 'Ганболд', vehicle: { model: 'Toyota Crown', colour: 'black' }, services: ['taxi'], classes: ['premium'] },
  { name: 'Мөнхбат', vehicle: { model: 'Toyota Alphard', colour: 'silver', category: 'xl', seats: 7 }, services: ['taxi', 'rental'], classes: ['xl'] },
  { name: 'Төгөлдөр', vehicle: { model: 'Toyota Sai', colour: 'blue' }, services: ['taxi', 'rental'], classes: ['driverHire'], canDriveManual: true },
  { name: 'Дорж', vehicle: { model: 'Daewoo Damas', colour: 'white', category: 'van', seats: 1 }, services: ['freight', 'delivery'] },
  { name: 'Сүхбат', vehicle: { model: 'Hyundai Porter', colour: 'blue', category: 'truck1_5', seats: 2 }, services: ['freight'] },
  { name: 'Пүрэвдорж', vehicle: { model: 'Isuzu Forward', colour: 'blue', category: 'truck5', seats: 2 }, services: ['freight'] },
  { name: 'Энхболд', vehicle: { model: 'Hyundai Mighty', colour: 'red', category: 'truck5', seats: 2 }, services: ['service'] },
  { name: 'Анар', vehicle: { model: 'Hyundai Elantra', colour: 'yellow' }, services: ['taxi'], classes: ['standard'] },
  { name: 'Хангай', vehicle: { model: 'Toyota Aqua', colour: 'white' }, services: ['taxi', 'rental'], classes: ['basic'] },
];
