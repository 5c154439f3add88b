/** Metro links a stylesheet into the web build's page. */
declare module "*.css";
