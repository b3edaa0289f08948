// Structural checks for stored JSON. They run at start-up, which is why they do not use joi.

import { replaceUnstorableCharacters } from '@/lib/text';

export type Guard = (value: unknown) => boolean;

/** One guard for every field of `T`, optional fields included. */
export type FieldGuards<T> = Record<keyof T, Guard>;

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

export function isNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function allowUndefined(guard: Guard): Guard {
  return (value) => value === undefined || guard(value);
}

export function allowNull(guard: Guard): Guard {
  return (value) => value === null || guard(value);
}

export function createEnumGuard(members: readonly unknown[]): Guard {
  return (value) => members.includes(value);
}

export function createArrayGuard(isItem: Guard): Guard {
  return (value) => Array.isArray(value) && value.every(isItem);
}

export function createObjectGuard<T>(fields: FieldGuards<T>): (value: unknown) => value is T {
  const guards = Object.entries<Guard>(fields);
  return (value): value is T =>
    typeof value === 'object' &&
    value !== null &&
    guards.every(([name, guard]) => guard((value as Record<string, unknown>)[name]));
}

/** Copies the defined properties of `source` that `fields` names, with text that can sync. */
export function pickFields<T extends object>(source: T, fields: FieldGuards<T>): T {
  const entries = Object.entries(source)
    .filter(([name, value]) => name in fields && value !== undefined)
    .map(([name, value]) => [name, isString(value) ? replaceUnstorableCharacters(value) : value]);
  return Object.fromEntries(entries) as T;
}

/** Returns undefined when `json` is malformed or its value fails `guard`. */
export function parseGuarded<T>(json: string, guard: Guard): T | undefined {
  try {
    const value: unknown = JSON.parse(json);
    return guard(value) ? (value as T) : undefined;
  } catch {
    return undefined;
  }
}
