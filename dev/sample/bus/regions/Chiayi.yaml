operators:
  108:
    name: 捷乘交通有限公司

routes:
  - id: 0123
    name: 樂活1路
    operators: [108]
    trips: { daily: 06:00-22:00/30 }
    patterns:
      - id: 012301
        direction: 0
        stops: |
          林森盧義路口 精忠社區 英統別墅 新店 嘉大林森校區 檜意森活村(北門) 忠孝護理之家
          市政府(吳鳳北路) 中央廣場 盧亞人醫院 陽明醫院護理之家 嘉義火車站 彰化銀行 舊嘉義市政府
          榮民醫院長照點 民生公園 新庄 南京民生南路口 湖仔內保元殿 水得寺 安心醫院 紅瓦里福德宮
          紅瓦里(2)田庄ㄟ小吃店 紅瓦里(1)全家超商
      - id: 012302
        direction: 1
        stops: |
          紅瓦里(1)全家超商 紅瓦里(2)田庄ㄟ小吃店 紅瓦里福德宮 安心醫院 水得寺 湖仔內保元殿
          南京民生南路口 新庄 民生公園 榮民醫院長照點 舊嘉義市政府 彰化銀行 嘉義火車站
          盧亞人醫院 陽明醫院護理之家 中央廣場 市政府(吳鳳北路) 忠孝護理之家 檜意森活村(北門)
          嘉大林森校區 新店 英統別墅 精忠社區 林森盧義路口

places: |
  23.49478,120.48240 林森盧義路口 Lin senluyi Roda
  23.49186,120.47714 精忠社區 Jingjhong community
  23.49173,120.46993 英統別墅 Yingtong Villa
  23.48996,120.46637 新店 Xindian
  23.48716,120.45914 嘉大林森校區 Chiayi University Linsen Campus
  23.48647,120.45424 檜意森活村(北門) Hinoki Village(North Gate)
  23.48430,120.45368 忠孝護理之家 Chung Hsiao nursing home
  23.48198,120.45268 市政府(吳鳳北路) City Hall(Wufeng North Road)
  23.48114,120.44929 中央廣場 Chiayi City Central Plaza
  23.48191,120.44761 盧亞人醫院 Lu ya-Ren hospital
  23.48205,120.44878 陽明醫院護理之家 Yang Ming Hospital nursing home
  23.47881,120.44152 嘉義火車站 Chiayi train station
  23.47950,120.44527 彰化銀行 Chang Hwa Bank
  23.47403,120.44682 舊嘉義市政府 Chiayi Old City Government
  23.46996,120.44400 榮民醫院長照點 chiayi branch taichung Veterans general hospital long term care
  23.46803,120.44646 民生公園 Minsheng Park
  23.46294,120.44449 新庄 Xinzhuang
  23.45582,120.44342 南京民生南路口 Nan jingmin shengnan Road
  23.45397,120.44046 湖仔內保元殿 Hutzneibauyuan temple
  23.45431,120.43788 水得寺 Shueide temple
  23.45330,120.43338 安心醫院 An Hsin hospital
  23.45514,120.43469 紅瓦里福德宮 Hungwali fu de temple
  23.45627,120.42973 紅瓦里(2)田庄ㄟ小吃店 Hungwali 2 tianjhuang snack bar
  23.45884,120.42928 紅瓦里(1)全家超商 Hungwali 1 family mart
