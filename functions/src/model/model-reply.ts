export type ReplyDefect = 'truncated' | 'refused' | 'invalid_json';

export interface ModelReply {
  /** Parsed JSON that the caller must validate. */
  content: unknown;
  /** Set when the reply has no parsable content; `content` is then null. */
  defect?: ReplyDefect;
  inputTokenCount: number;
  outputTokenCount: number;
}
