const path = require('node:path');
const { env } = require('node:process');
const { getDefaultConfig } = require('expo/metro-config');
const { createProxyMiddleware } = require('http-proxy-middleware');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(
  ...['app', 'src', 'assets'].map((name) => path.join(__dirname, '..', name)),
);

// As in production, the API is at the app's own address.
const toApi = createProxyMiddleware({
  target: `http://localhost:${env.API_PORT}`,
  pathFilter: '/api/',
});
config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  toApi(request, response, () => metro(request, response, next));

module.exports = config;
