import type {
  Coordinates,
  Driver,
  DriverRegistrationRequest,
  Language,
  SignInResult,
  Vehicle,
} from '@mobility/domain';
import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import sharp from 'sharp';
import type { TestServer } from '../start-server.ts';
import { UserClient } from '../user-client.ts';

export interface CustomerOptions {
  phone?: string;
  name?: string;
  language?: Language;
}

export interface DriverOptions
  extends
    CustomerOptions,
    Partial<Pick<Driver, 'services' | 'classes' | 'serviceTypeIds' | 'canDriveManual'>> {
  vehicle?: Partial<Vehicle>;
  portrait?: Uint8Array;
  position?: Coordinates;
}

let nextPhoneNumber = 88_000_001;

export async function signIn(server: TestServer, phone = String(nextPhoneNumber++)) {
  await server.anonymous.post('/auth/code', { phone });
  const code = server.codeSender.findLatestCode(phone);
  return new UserClient(
    server.url,
    await server.anonymous.post<SignInResult>('/auth/verify', { phone, code }),
  );
}

/** Creates an account with a complete profile and the signup bonus. */
export async function createCustomer(
  server: TestServer,
  { phone, name = 'Сараа', language = 'en' }: CustomerOptions = {},
) {
  const customer = await signIn(server, phone);
  await customer.post('/profile/complete', { name, language });
  return customer;
}

export function createPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: '#8AB0FF' } })
    .jpeg()
    .toBuffer();
}

export async function uploadPhoto(user: UserClient, photo?: Uint8Array) {
  const { id } = await user.post<{ id: string }>('/photos', photo ?? (await createPhoto()));
  return id;
}

export async function submitRegistration(
  user: UserClient,
  { vehicle, portrait, canDriveManual = false }: DriverOptions = {},
) {
  const registration: DriverRegistrationRequest = {
    licenceNo: '1234567',
    licencePhotoId: await uploadPhoto(user),
    portraitPhotoId: await uploadPhoto(user, portrait),
    canDriveManual,
    vehicle: {
      model: 'Hyundai Sonata',
      plate: '4821 УБЕ',
      colour: 'yellow',
      seats: 4,
      category: 'car',
      photoId: await uploadPhoto(user),
      ...vehicle,
    },
  };
  return user.post<Driver>('/driver/registration', registration);
}

export async function createPendingDriver(server: TestServer, options: DriverOptions = {}) {
  const driver = await createCustomer(server, { name: 'Бат-Эрдэнэ', ...options });
  await submitRegistration(driver, options);
  return driver;
}

/** Approves the driver for standard taxi orders, unless `review` says otherwise. */
export function reviewDriver(
  server: TestServer,
  driverId: string,
  review: Partial<
    Pick<Driver, 'status' | 'services' | 'classes' | 'serviceTypeIds' | 'reason'>
  > = {},
) {
  const { status = 'approved', services = ['taxi'], serviceTypeIds, reason } = review;
  const classes = review.classes ?? (services.includes('taxi') ? ['standard'] : []);
  return server.operator.put<Driver>(`/operator/drivers/${driverId}/review`, {
    status,
    services,
    classes,
    serviceTypeIds,
    reason,
  });
}

export function reportPosition(server: TestServer, driver: UserClient, { lat, lng }: Coordinates) {
  return driver.reportLocations([{ lat, lng, recordedAt: server.clock.getTime().toISOString() }]);
}

/** Creates an approved, online driver: by default a standard taxi at the default pickup. */
export async function createDriver(server: TestServer, options: DriverOptions = {}) {
  const driver = await createPendingDriver(server, options);
  await reviewDriver(server, driver.id, options);
  await driver.setAvailability(true);
  await reportPosition(server, driver, options.position ?? STATE_DEPARTMENT_STORE);
  return driver;
}
