export interface ScriptedReply {
  status?: number;
  type?: string;
  chunks: Uint8Array[];
  /** How the connection ends; `hang` leaves it open. */
  end: 'load' | 'error' | 'hang';
  gapMs?: number;
}

/** An XMLHttpRequest that delivers bytes as React Native's does: as text, in progress events. */
export function scriptedXhr(answer: (body: string) => ScriptedReply) {
  return class {
    status = 0;
    responseText = '';
    onprogress?: () => void;
    onload?: () => void;
    onerror?: () => void;
    private type: string | null = null;
    private aborted = false;

    open() {}
    setRequestHeader() {}
    getResponseHeader = () => this.type;
    abort = () => void (this.aborted = true);

    async send(body: string) {
      const {
        status = 200,
        type = 'application/x-ndjson',
        chunks,
        end,
        gapMs,
      } = answer(body);
      const decoder = new TextDecoder();
      this.status = status;
      this.type = type;
      for (const chunk of chunks) {
        await (gapMs && new Promise(resolve => setTimeout(resolve, gapMs)));
        if (this.aborted) return;
        this.responseText += decoder.decode(chunk, { stream: true });
        this.onprogress?.();
      }
      if (end === 'load') this.onload?.();
      if (end === 'error') {
        this.responseText = 'unexpected end of stream';
        this.onerror?.();
      }
    }
  };
}
