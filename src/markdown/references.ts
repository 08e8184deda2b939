import { maskCodeAndComments } from './inlineMask';
import { decodePath, isLocalPath, stripAngleBrackets } from './paths';
import { IMAGE_EXTENSION, LINK_DESTINATION, WEB_URL, WIKI_LINK } from './patterns';

const TRAILING_PUNCTUATION = `.,;:!?'*_~`;

/** Cuts a match of `WEB_URL` at the parenthesis or punctuation of the surrounding sentence. */
function trimUrl(url: string): string {
  let end = url.length;
  if (url.includes(')')) {
    let openCount = 0;
    for (end = 0; end < url.length; end++) {
      if (url[end] === '(') openCount++;
      if (url[end] === ')' && --openCount < 0) break;
    }
  }
  while (TRAILING_PUNCTUATION.includes(url.charAt(end - 1))) end--;
  return url.slice(0, end);
}

function findLineImages(line: string): string[] {
  const masked = maskCodeAndComments(line);
  const images: { offset: number; image: string }[] = [];
  for (const match of masked.matchAll(LINK_DESTINATION)) {
    const path = stripAngleBrackets(match[2] ?? '');
    if (match[1] && masked[match.index - 1] !== '\\' && isLocalPath(path)) {
      images.push({ offset: match.index, image: decodePath(path) });
    }
  }
  for (const match of masked.matchAll(WIKI_LINK)) {
    const name = getEmbedName(match[2] ?? '');
    if (match[1] && IMAGE_EXTENSION.test(name)) {
      images.push({ offset: match.index, image: `[[${name}]]` });
    }
  }
  return images.sort((a, b) => a.offset - b.offset).map(({ image }) => image);
}

/** Drops the size, alias or fragment. Inside a table the `|` is written `\|`. */
export function getEmbedName(target: string): string {
  return (target.split(/[\\|#]/, 1)[0] ?? '').trim();
}

export function findImages(lines: string[]): string[] {
  return lines.filter(line => line.includes('![')).flatMap(findLineImages);
}

export function findLinks(lines: string[]): string[] {
  const urls = lines
    .filter(line => line.includes('://'))
    .flatMap(line => maskCodeAndComments(line).match(WEB_URL) ?? [])
    .map(trimUrl);
  return urls.length > 1 ? [...new Set(urls)] : urls;
}
