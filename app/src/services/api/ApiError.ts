// What every failed request throws. Its message can be shown as it stands.
import { errorBody, type ErrorBody, type Use } from '@signage/core/api/errors';
import { t } from '../i18n';

export class ApiError extends Error {
  /** 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly usedBy: Use[];

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.usedBy = body.used_by ?? [];
  }
}

/** An answer that is not in our form came from something in between, such as a proxy. */
export function errorFromAnswer(status: number, data: unknown): ApiError {
  const body = errorBody.safeParse(data);
  return new ApiError(
    status,
    body.data ?? { code: 'unreachable', message: t('common.error.unreachable') },
  );
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : t('common.error.unknown');
}
