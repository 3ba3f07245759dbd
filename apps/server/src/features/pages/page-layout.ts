import type { FastifyReply } from 'fastify';
import Handlebars from 'handlebars';
import type { ServerConfig } from '../../config';
import { STYLESHEET_PATH } from './stylesheet';

export interface Page {
  title: string;
  /** The output of a Handlebars template, which has escaped every value. */
  contentHtml: string;
}

export type SendPage = (reply: FastifyReply, page: Page) => FastifyReply;

const renderLayout = Handlebars.compile<Page & { operatorName?: string; operatorEmail?: string }>(`<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{title}} · Family Safety Tracker</title>
  <link rel="stylesheet" href="${STYLESHEET_PATH}">
</head>
<body>
  <header>
    <svg viewBox="0 0 1024 1024" aria-hidden="true">
      <path fill="#fff" d="M512 864c-14 0-27-6-37-16C370 744 232 608 232 440c0-155 125-280 280-280s280 125 280 280c0 168-138 304-243 408-10 10-23 16-37 16z"/>
      <path fill="#ff7a5c" d="M512 590c-6 0-12-2-17-6-62-49-127-103-127-175 0-47 35-81 78-81 28 0 51 13 66 36 15-23 38-36 66-36 43 0 78 34 78 81 0 72-65 126-127 175-5 4-11 6-17 6z"/>
    </svg>
    <span>Family Safety Tracker</span>
  </header>
  <main>{{{contentHtml}}}</main>
  <footer id="contact">
    {{#if operatorName}}<p>This service is run by {{operatorName}}.</p>{{/if}}
    {{#if operatorEmail}}
      <p>For questions about your data, write to <a href="mailto:{{operatorEmail}}">{{operatorEmail}}</a>.</p>
    {{else}}
      <p>For questions about your data, ask whoever gave your family this server's address.</p>
    {{/if}}
    <nav><a href="/privacy">Privacy</a> <a href="/delete-account">Delete your account</a></nav>
  </footer>
</body>
</html>
`);

export function createPageSender({ OPERATOR_NAME, OPERATOR_EMAIL }: ServerConfig): SendPage {
  return (reply, page) =>
    reply
      .type('text/html; charset=utf-8')
      .send(renderLayout({ ...page, operatorName: OPERATOR_NAME, operatorEmail: OPERATOR_EMAIL }));
}
