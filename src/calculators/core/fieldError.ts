import type { Message } from '@/i18n/displayValue';

/** A translatable error. `code` is the last segment of its translation key. */
export interface FieldError extends Message {
  field: string;
  code: string;
}

export function getKeyCode(key: string): string {
  return key.slice(key.lastIndexOf('.') + 1);
}

export function createFieldError(fieldName: string, message: Message): FieldError {
  return { field: fieldName, code: getKeyCode(message.key), ...message };
}

export class InvalidInputError extends Error {
  readonly fieldError: FieldError;

  constructor(field: { name: string }, message: Message) {
    super(`Invalid value for field "${field.name}": ${message.key}`);
    this.fieldError = createFieldError(field.name, message);
  }
}
