/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { ALERT_THRESHOLDS, LIMITS } from './limits';

const { schemas } = parse(
  readFileSync(`${__dirname}/../../../backend/api/openapi.yaml`, 'utf8'),
).components;

it('has the limits of openapi.yaml', () => {
  const getRange = ({ minimum, maximum }: Record<string, number>) => ({
    min: minimum,
    max: maximum,
  });

  expect(LIMITS).toMatchObject({
    maxEmailLength: schemas.Email.maxLength,
    minPasswordLength: schemas.Password.minLength,
    maxPasswordBytes: Number(
      /(\d+) bytes/.exec(schemas.Password.description)?.[1],
    ),
    maxNameLength: schemas.Name.maxLength,
    maxFlowGpm: getRange(schemas.MaxFlowGpm),
    maxDurationMin: getRange(schemas.MaxDurationMin),
    hardnessGrains: getRange(schemas.HardnessGrains),
    irrigationDurationMinutes: getRange(
      schemas.IrrigationWindow.properties.durationMinutes,
    ),
    maxIrrigationWindowCount: schemas.IrrigationSchedule.maxItems,
    maxDeviceCount: schemas.Telemetry.properties.devices.maxItems,
  });
});

it('has the alert thresholds of openapi.yaml', () => {
  const { battery, saltPercent, temperatureF } =
    schemas.DeviceReadings.properties;

  expect(ALERT_THRESHOLDS).toEqual({
    battery: battery['x-alert-threshold'],
    saltPercent: saltPercent['x-alert-threshold'],
    temperatureF: temperatureF['x-alert-threshold'],
  });
});
