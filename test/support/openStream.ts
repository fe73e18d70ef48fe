import { createParser } from 'eventsource-parser';

export async function openStream(url: string, token: string, headers = {}) {
  const response = await fetch(`${url}/events`, {
    headers: { ...headers, authorization: `Bearer ${token}` },
  });
  if (!response.ok) {
    throw new Error(`The stream was refused with ${response.status}`);
  }
  const topics: string[] = [];
  const parser = createParser({
    onEvent: ({ data }) => topics.push(...JSON.parse(data).topics),
  });
  const ended = response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: parser.feed }));
  ended.catch(() => {});
  return { topics, ended };
}
