import { tokenize, TokenType } from '@csstools/css-tokenizer';
import fc from 'fast-check';
import {
  buildTextPart,
  extractText,
  sanitiseEditorHtml,
} from '../../../src/services/html/editorHtml';
import { parseHtml, visitElements } from '../../../src/services/html/parseHtml';
import { convertTextToHtml } from '../../../src/services/html/plainText';
import { sanitiseCss } from '../../../src/services/html/sanitiseCss';
import { sanitiseMailHtml } from '../../../src/services/html/sanitiseMailHtml';
import { listRemoteContentCases } from '../../support/mailbox/remoteContent';

const ORIGIN = 'http://remote.test';
const PNG_URL = 'data:image/png;base64,AAAA';

const listLoadingTokens = css =>
  tokenize({ css }).filter(
    ([type, , , , data]) =>
      type === TokenType.URL ||
      (type === TokenType.Function && /url|src|image/i.test(data.value)) ||
      (type === TokenType.AtKeyword && /import|font-face/i.test(data.value)),
  );

/** Parses `html` again, as the web view will. */
function listRemoteReferences(html) {
  const references = [];
  visitElements(parseHtml(html), ({ children, properties, tagName }) => {
    const { style = '', ...attributes } = properties;
    const css = tagName === 'style' ? (children[0]?.value ?? '') : style;
    references.push(
      ...listLoadingTokens(css),
      ...Object.values(attributes).filter(value =>
        String(value).includes('remote.test'),
      ),
      ...(tagName === 'script' ? [tagName] : []),
    );
  });
  return references;
}

describe.each([
  ['the reader', html => sanitiseMailHtml(html).html],
  ['the editor', sanitiseEditorHtml],
])('HTML for %s', (_name, sanitiseHtml) => {
  it.each(listRemoteContentCases(ORIGIN))('loses %s', (_case, html) => {
    expect(listRemoteReferences(sanitiseHtml(html))).toEqual([]);
  });
});

describe('sanitiseCss', () => {
  it('never outputs a token that loads, however fragments combine', () => {
    const fragment = fc.constantFrom(
      ...'url( u r l ( ) /**/ /* " \' \\ \\75 \\6c @ import @import image-set( rgb( <!-- --> </style> ; { } x'.split(
        ' ',
      ),
      '\n',
      ' ',
    );

    fc.assert(
      fc.property(
        fc.array(fragment, { maxLength: 14, size: 'max' }),
        fragments => {
          const { css } = sanitiseCss(fragments.join(''));
          return listLoadingTokens(css).length === 0 && !css.includes('<');
        },
      ),
      { seed: 5, numRuns: 5000 },
    );
  });

  it('keeps the rest of a declaration', () => {
    expect(sanitiseCss('background: rgb(1, 2, 3) url("a.png") top').css).toBe(
      'background: rgb(1, 2, 3)  none  top',
    );
  });
});

describe('sanitiseMailHtml', () => {
  it('tells trackers from visible images', () => {
    const { remoteImageUrls, trackerUrls } = sanitiseMailHtml(
      `<img src="${ORIGIN}/logo" width="200"><img src="${ORIGIN}/pixel" width="1"><img src="${ORIGIN}/hidden" style="display: none">`,
    );

    expect([...remoteImageUrls]).toEqual([`${ORIGIN}/logo`]);
    expect([...trackerUrls]).toEqual([`${ORIGIN}/pixel`, `${ORIGIN}/hidden`]);
  });

  it('embeds an inline image', () => {
    expect(
      sanitiseMailHtml('<img src="cid:logo">', new Map([['cid:logo', PNG_URL]]))
        .html,
    ).toContain(`<img src="${PNG_URL}">`);
  });

  it('bounds the size of one image that is referenced many times', () => {
    const sources = new Map([['cid:a', PNG_URL + 'A'.repeat(15 * 2 ** 20)]]);

    expect(
      sanitiseMailHtml('<img src="cid:a">'.repeat(500), sources).html.length,
    ).toBeLessThan(40 * 2 ** 20);
  });

  it('keeps the destination of a link out of the document', () => {
    const { html, links } = sanitiseMailHtml(`<a href="${ORIGIN}/a">Bank</a>`);

    expect(html).toContain('<a href="selvary-link:0">Bank</a>');
    expect(links.get('selvary-link:0')).toBe(`${ORIGIN}/a`);
  });

  it('makes a desktop width fluid', () => {
    expect(sanitiseMailHtml('<table width="600"></table>').html).toContain(
      'width:100%!important;max-width:600px',
    );
  });

  it('reduces deeply nested HTML to its text', () => {
    expect(
      extractText(sanitiseMailHtml(`${'<div>'.repeat(50_000)}Hello`).html),
    ).toBe('Hello');
  });
});

describe('plain text', () => {
  it('stays text in HTML', () => {
    expect(extractText(convertTextToHtml('<b>1 & 2</b>\nNext'))).toBe(
      '<b>1 & 2</b>\nNext',
    );
  });

  it('links a URL without its closing punctuation', () => {
    expect(convertTextToHtml(`See ${ORIGIN}/a.`)).toBe(
      `See <a href="${ORIGIN}/a">${ORIGIN}/a</a>.`,
    );
  });

  it('numbers an ordered list in the text part', () => {
    expect(buildTextPart('<ol><li>Lock</li><li>Bell</li></ol>')).toBe(
      '1. Lock\n2. Bell',
    );
  });

  it.each(['hidden', 'style="color:red; display: none"'])(
    'quotes nothing of an element with %s',
    attribute => {
      expect(
        sanitiseEditorHtml(`<p ${attribute}>Preheader</p><p>Bike</p>`),
      ).toBe('<p>Bike</p>');
    },
  );

  it('keeps list markers and link destinations in the text part', () => {
    expect(
      buildTextPart(
        `<ul><li>Lock</li><li><a href="${ORIGIN}">Bell</a></li></ul>`,
      ),
    ).toBe(`- Lock\n- Bell <${ORIGIN}>`);
  });
});
