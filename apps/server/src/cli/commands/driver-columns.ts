import { type Driver, formatMoney, formatSignedMoney, type LedgerEntry } from '@mobility/domain';
import type { DriverDetails } from '../../modules/operator/drivers/driver-queries.ts';
import { type Columns, formatPerson, formatTime } from '../format-output.ts';

export const DRIVER_COLUMNS: Columns<DriverDetails> = {
  Id: (driver) => driver.userId,
  Driver: formatPerson,
  Status: (driver) => driver.status,
  Vehicle: ({ vehicle }) => `${vehicle.model}, ${vehicle.plate}`,
  Owed: (driver) => formatMoney(driver.owedAmount),
};

export const REVIEW_FIELDS: Columns<Driver> = {
  Id: (driver) => driver.userId,
  Status: (driver) => driver.status,
  Reason: (driver) => driver.reason,
  Services: (driver) => driver.services.join(', '),
  Classes: (driver) => driver.classes.join(', '),
  'Service types': (driver) => driver.serviceTypeIds.join(', '),
};

export const DRIVER_FIELDS: Columns<DriverDetails> = {
  ...DRIVER_COLUMNS,
  Category: ({ vehicle }) => vehicle.category,
  Colour: ({ vehicle }) => vehicle.colour,
  Seats: ({ vehicle }) => vehicle.seats,
  Licence: (driver) => driver.licenceNo,
  'Drives manual': (driver) => (driver.canDriveManual ? 'yes' : 'no'),
  Online: (driver) => (driver.online ? 'yes' : 'no'),
  Rating: (driver) => driver.rating,
  Submitted: (driver) => formatTime(driver.submittedAt),
  ...REVIEW_FIELDS,
};

export const LEDGER_COLUMNS: Columns<LedgerEntry> = {
  Time: (entry) => formatTime(entry.createdAt),
  Amount: (entry) => formatSignedMoney(entry.amount),
  Reason: (entry) => entry.reason,
  Order: (entry) => entry.orderId,
};
