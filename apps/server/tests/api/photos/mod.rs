mod access;
mod content;
mod s3_server;
mod storage;
